import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useTranslation } from 'react-i18next';
import type { Venue } from '../../../domain/venues/types';
import { useFormatters } from '../../hooks/i18n/useFormatters';
import { joinDetails } from '../../utils/joinDetails';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { Row } from '../ui/Row';
import { Stack } from '../ui/Stack';
import { VenueThumbnail } from '../venues/VenueThumbnail';

export function SubmittedVenueCard({ venue }: { venue: Venue }) {
  const { t } = useTranslation('venues');
  const { navigate } = useNavigation();
  const { formatRelativeTime, formatCity } = useFormatters();

  return (
    <Card
      padding="md"
      onPress={() => navigate('VenueVetting', { venueId: venue.id })}
    >
      <Row gap="md">
        <VenueThumbnail venue={venue} size={84} />
        <Stack gap="xxs" isExpanded>
          <AppText variant="overline">
            {joinDetails(t(`kinds.${venue.kind}`), formatCity(venue))}
          </AppText>
          <AppText variant="titleLarge">{venue.name}</AppText>
          <AppText>{venue.address}</AppText>
          <AppText variant="bodySmall" isMuted>
            {formatRelativeTime(venue.createdAt)}
          </AppText>
        </Stack>
        <Icon icon={ChevronRight} size={18} />
      </Row>
    </Card>
  );
}
