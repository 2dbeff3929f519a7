import { useTranslation } from 'react-i18next';
import type { Venue } from '../../../domain/venues/types';
import { useFormatters } from '../../hooks/i18n/useFormatters';
import { useDistanceText } from '../../hooks/map/useDistanceText';
import { joinDetails } from '../../utils/joinDetails';
import { ListRow } from '../ui/ListRow';
import { VenueThumbnail } from './VenueThumbnail';

interface VenueListItemProps {
  venue: Venue;
  /** Precedes the distance. Defaults to the venue's kind and city. */
  description?: string;
  onPress: () => void;
}

export function VenueListItem({
  venue,
  description,
  onPress,
}: VenueListItemProps) {
  const { t } = useTranslation('venues');
  const { formatCity } = useFormatters();
  const distanceText = useDistanceText(venue);
  return (
    <ListRow
      leading={<VenueThumbnail venue={venue} size={52} />}
      title={venue.name}
      subtitle={
        description
          ? joinDetails(description, distanceText ?? formatCity(venue))
          : joinDetails(
              t(`kinds.${venue.kind}`),
              formatCity(venue),
              distanceText,
            )
      }
      onPress={onPress}
    />
  );
}
