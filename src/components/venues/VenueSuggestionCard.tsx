import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../hooks/i18n/useFormatters';
import type { Suggestion } from '../../hooks/venues/useSuggestions';
import { useVenueChangeText } from '../../hooks/venues/useVenueChangeText';
import type { Tone } from '../../theme/tones';
import { joinDetails } from '../../utils/joinDetails';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { IconTile } from '../ui/IconTile';
import { PendingMark } from '../ui/PendingMark';
import { Row } from '../ui/Row';
import { Stack } from '../ui/Stack';
import { Tag } from '../ui/Tag';
import { TitleBlock } from '../ui/TitleBlock';
import { VENUE_FIELD_ICONS, VENUE_FIELD_TONES } from './venueIcons';
import { VenueThumbnail } from './VenueThumbnail';

const STATUS_TONES: Record<Suggestion['status'], Tone> = {
  submitted: 'secondary',
  pending: 'secondary',
  vetted: 'tertiary',
  accepted: 'tertiary',
  rejected: 'accent',
  closed: 'neutral',
};
const LEADING_SIZE = 52;

export function VenueSuggestionCard({
  suggestion,
}: {
  suggestion: Suggestion;
}) {
  const { t } = useTranslation('venues');
  const navigation = useNavigation();
  const { formatRelativeTime, formatCity } = useFormatters();
  const describeChange = useVenueChangeText();
  const isEdit = 'field' in suggestion;
  const valueText = isEdit
    ? describeChange(suggestion)
    : joinDetails(suggestion.address, formatCity(suggestion));

  return (
    <Card
      onPress={() =>
        navigation.navigate('Venue', {
          venueId: isEdit ? suggestion.venueId : suggestion.id,
        })
      }
    >
      <Row gap="md">
        {isEdit ? (
          <IconTile
            icon={VENUE_FIELD_ICONS[suggestion.field]}
            tone={VENUE_FIELD_TONES[suggestion.field]}
            size={LEADING_SIZE}
          />
        ) : (
          <VenueThumbnail venue={suggestion} size={LEADING_SIZE} />
        )}
        <TitleBlock
          title={isEdit ? suggestion.venueName : suggestion.name}
          subtitle={joinDetails(
            isEdit
              ? t(`fields.${suggestion.field}`)
              : t('suggestions.newVenue'),
            formatRelativeTime(suggestion.createdAt),
          )}
        />
      </Row>
      {valueText !== undefined && <AppText>{valueText}</AppText>}
      <Stack gap="sm">
        {suggestion.isPending ? (
          <PendingMark />
        ) : (
          <Tag
            tone={STATUS_TONES[suggestion.status]}
            label={t(`suggestions.statuses.${suggestion.status}`)}
          />
        )}
        {!!suggestion.rejectionReason && (
          <AppText isMuted>{suggestion.rejectionReason}</AppText>
        )}
      </Stack>
    </Card>
  );
}
