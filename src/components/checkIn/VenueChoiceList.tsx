import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Footprints from 'lucide-react-native/icons/footprints';
import { useTranslation } from 'react-i18next';
import { CHECK_IN_RADIUS_METERS } from '../../../domain/checkIn/checkInRules';
import type { Venue } from '../../../domain/venues/types';
import type { VenueChoices } from '../../hooks/checkIn/useVenueChoices';
import { useFormatters } from '../../hooks/i18n/useFormatters';
import { useDistanceText } from '../../hooks/map/useDistanceText';
import { joinDetails } from '../../utils/joinDetails';
import { AppText } from '../ui/AppText';
import { Banner } from '../ui/Banner';
import { Icon } from '../ui/Icon';
import { ListGroup } from '../ui/ListGroup';
import { Row } from '../ui/Row';
import { Stack } from '../ui/Stack';
import { VenueListItem } from '../venues/VenueListItem';
import { VenueStorefrontCard } from '../venues/VenueStorefrontCard';

const STOREFRONT_HEIGHT = 168;

function NearestVenueCard({
  venue,
  onPress,
}: {
  venue: Venue;
  onPress: () => void;
}) {
  const distanceText = useDistanceText(venue);

  return (
    <VenueStorefrontCard
      venue={venue}
      storefrontHeight={STOREFRONT_HEIGHT}
      onPress={onPress}
    >
      <Row>
        <Stack gap="xxs" isExpanded>
          <AppText variant="headlineSmall">{venue.name}</AppText>
          <AppText isMuted>{joinDetails(venue.address, distanceText)}</AppText>
        </Stack>
        <Icon icon={ChevronRight} />
      </Row>
    </VenueStorefrontCard>
  );
}

interface VenueChoiceListProps extends VenueChoices {
  onSelect: (venue: Venue) => void;
}

export function VenueChoiceList({
  inRangeVenues,
  outOfRangeVenues,
  onSelect,
}: VenueChoiceListProps) {
  const { t } = useTranslation(['checkIn', 'events']);
  const { formatDistance } = useFormatters();
  const [nearestVenue, ...otherInRangeVenues] = inRangeVenues;

  function renderGroup(title: string, venues: Venue[]) {
    return (
      venues.length > 0 && (
        <ListGroup title={title}>
          {venues.map(venue => (
            <VenueListItem
              key={venue.id}
              venue={venue}
              description={venue.address}
              onPress={() => onSelect(venue)}
            />
          ))}
        </ListGroup>
      )
    );
  }

  return (
    <>
      {nearestVenue ? (
        <NearestVenueCard
          venue={nearestVenue}
          onPress={() => onSelect(nearestVenue)}
        />
      ) : (
        <Banner
          tone="secondary"
          icon={Footprints}
          title={t('failures.outOfRange.title')}
          message={t('failures.outOfRange.message', {
            distance: formatDistance(CHECK_IN_RADIUS_METERS),
          })}
        />
      )}
      {renderGroup(t('events:sections.nearby'), otherInRangeVenues)}
      {renderGroup(t('events:sections.distant'), outOfRangeVenues)}
    </>
  );
}
