import { useTranslation } from 'react-i18next';
import type { City, VenueCity } from '../../../domain/map/types';
import { useFormatters } from '../../hooks/i18n/useFormatters';
import { useDistanceText } from '../../hooks/map/useDistanceText';
import { joinDetails } from '../../utils/joinDetails';
import { CityThumbnail } from '../artwork/CityThumbnail';
import { ListRow } from '../ui/ListRow';

interface CityListItemProps {
  city: City | VenueCity;
  venueCount?: number;
  onPress: () => void;
}

export function CityListItem({
  city,
  venueCount = 0,
  onPress,
}: CityListItemProps) {
  const { t } = useTranslation(['map', 'countries']);
  const { formatCity } = useFormatters();
  const distanceText = useDistanceText(city);
  const countryName =
    'countryCode' in city &&
    t(`countries:${city.countryCode}`, { defaultValue: city.countryCode });

  return (
    <ListRow
      leading={
        <CityThumbnail citySlug={city.slug} cityName={city.name} size={52} />
      }
      title={formatCity(city)}
      subtitle={joinDetails(
        countryName,
        venueCount > 0 && t('venueCount', { count: venueCount }),
        distanceText,
      )}
      onPress={onPress}
    />
  );
}
