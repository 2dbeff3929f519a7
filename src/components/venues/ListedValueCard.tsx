import { useTranslation } from 'react-i18next';
import type { Venue, VenueDetails } from '../../../domain/venues/types';
import { pickVenueChange } from '../../../domain/venues/venueEdits';
import { useVenueChangeText } from '../../hooks/venues/useVenueChangeText';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { Row } from '../ui/Row';
import { Stack } from '../ui/Stack';
import { VenueThumbnail } from './VenueThumbnail';

interface ListedValueCardProps {
  venue: Venue;
  field: keyof VenueDetails;
}

/** The current value of `field`, which stays readable while the user changes it. */
export function ListedValueCard({ venue, field }: ListedValueCardProps) {
  const { t } = useTranslation('curation');
  const describeChange = useVenueChangeText();

  return (
    <Card tone="primary" padding="md">
      <Row gap="md">
        <VenueThumbnail venue={venue} size={64} />
        <Stack gap="xxs" isExpanded>
          <AppText variant="overline">{t('edits.current')}</AppText>
          <AppText variant="titleMedium">
            {describeChange(pickVenueChange(venue, field))}
          </AppText>
        </Stack>
      </Row>
    </Card>
  );
}
