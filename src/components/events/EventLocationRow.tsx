import { useNavigation } from '@react-navigation/native';
import MapPin from 'lucide-react-native/icons/map-pin';
import type { CoffeeEvent } from '../../../domain/events/types';
import { useExternalLinks } from '../../hooks/device/useExternalLinks';
import { useFormatters } from '../../hooks/i18n/useFormatters';
import { useDistanceText } from '../../hooks/map/useDistanceText';
import { useVenue } from '../../hooks/venues/useVenue';
import { joinDetails } from '../../utils/joinDetails';
import { IconTile } from '../ui/IconTile';
import { ListRow } from '../ui/ListRow';
import { VenueListItem } from '../venues/VenueListItem';

export function EventLocationRow({ event }: { event: CoffeeEvent }) {
  const navigation = useNavigation();
  const { formatCity } = useFormatters();
  const { openDirections } = useExternalLinks();
  const distanceText = useDistanceText(event);
  const { data: venue } = useVenue(event.venueId);

  if (venue) {
    return (
      <VenueListItem
        venue={venue}
        description={venue.address}
        onPress={() => navigation.navigate('Venue', { venueId: venue.id })}
      />
    );
  }
  return (
    <ListRow
      leading={<IconTile icon={MapPin} tone="primary" size={52} />}
      title={event.locationName}
      subtitle={joinDetails(formatCity(event), distanceText)}
      onPress={() => openDirections(event)}
    />
  );
}
