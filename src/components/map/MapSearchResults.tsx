import MapPinPlus from 'lucide-react-native/icons/map-pin-plus';
import { useTranslation } from 'react-i18next';
import type { City, VenueCity } from '../../../domain/map/types';
import type { Coordinates } from '../../../domain/shared/coordinates';
import { sortByDistance } from '../../../domain/shared/sortByDistance';
import type { Venue } from '../../../domain/venues/types';
import { useErrorMessage } from '../../hooks/i18n/useErrorMessage';
import { useMapSearch } from '../../hooks/map/useMapSearch';
import { useVenueCities } from '../../hooks/map/useVenueCities';
import { ReadErrorBanner } from '../shell/ReadErrorBanner';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { ErrorState } from '../ui/ErrorState';
import { ListSkeleton } from '../ui/ListSkeleton';
import { Stack } from '../ui/Stack';
import { VenueListItem } from '../venues/VenueListItem';
import { CityListItem } from './CityListItem';

const MAX_LISTED_CITY_COUNT = 12;

interface MapSearchResultsProps {
  searchText: string;
  origin: Coordinates;
  onSelectCity: (city: City | VenueCity) => void;
  onSelectVenue: (venue: Venue) => void;
  onSuggestVenue: () => void;
}

export function MapSearchResults({
  searchText,
  origin,
  onSelectCity,
  onSelectVenue,
  onSuggestVenue,
}: MapSearchResultsProps) {
  const { t } = useTranslation(['map', 'venues', 'common']);
  const getErrorMessage = useErrorMessage();
  const cityResource = useVenueCities();
  const listedCities = cityResource.data ?? [];
  const { hasQuery, cities, venues, serverVenues } = useMapSearch(
    searchText,
    origin,
    listedCities,
  );
  const displayedCities = hasQuery
    ? cities
    : sortByDistance(listedCities, origin).slice(0, MAX_LISTED_CITY_COUNT);
  const serverResource = hasQuery ? serverVenues : cityResource;
  const { errorReason } = serverResource;
  const isLoading = !serverResource.data && !errorReason;
  const suggestAction = {
    label: t('venues:suggest.title'),
    onPress: onSuggestVenue,
  };

  if (serverVenues.data && cities.length + venues.length === 0) {
    return (
      <EmptyState
        isCompact
        illustration="search"
        title={t('common:noResults')}
        message={t('search.noResults')}
        action={suggestAction}
      />
    );
  }
  if (errorReason && displayedCities.length + venues.length === 0) {
    return (
      <ErrorState
        isCompact
        message={getErrorMessage(errorReason)}
        isOffline={errorReason === 'offline'}
        onRetry={serverResource.refresh}
      />
    );
  }
  return (
    <>
      <ReadErrorBanner resource={serverResource} />
      {displayedCities.length > 0 && (
        <Stack gap="xxs">
          <AppText variant="overline" role="heading">
            {t(hasQuery ? 'search.cities' : 'search.listedCities')}
          </AppText>
          {displayedCities.map(city => {
            const listedCity = listedCities.find(
              ({ slug }) => slug === city.slug,
            );
            return (
              <CityListItem
                key={city.slug}
                city={city}
                venueCount={listedCity?.count}
                onPress={() => onSelectCity(listedCity ?? city)}
              />
            );
          })}
        </Stack>
      )}
      {venues.length > 0 && (
        <Stack gap="xxs">
          <AppText variant="overline" role="heading">
            {t('search.venues')}
          </AppText>
          {venues.map(venue => (
            <VenueListItem
              key={venue.id}
              venue={venue}
              onPress={() => onSelectVenue(venue)}
            />
          ))}
        </Stack>
      )}
      {isLoading && venues.length === 0 && (
        <ListSkeleton rowCount={hasQuery ? 1 : 4} />
      )}
      <Button
        {...suggestAction}
        variant="text"
        size="small"
        icon={MapPinPlus}
      />
      <AppText variant="bodySmall" align="center" isMuted>
        {t('search.credit')}
      </AppText>
    </>
  );
}
