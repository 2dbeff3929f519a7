import { skipToken } from '@reduxjs/toolkit/query';
import { partition, uniqBy } from 'es-toolkit';
import { useMemo } from 'react';
import { searchCities } from '../../../domain/map/cities';
import type { VenueCity } from '../../../domain/map/types';
import type { Coordinates } from '../../../domain/shared/coordinates';
import { sortByDistance } from '../../../domain/shared/sortByDistance';
import {
  getNameSearchPrefix,
  listNameSearchKeys,
} from '../../../domain/venues/queryFields';
import { CITY_NAME_LOADERS } from '../../i18n/cityNameLoaders';
import { useGetVenuesByNameQuery } from '../../store/venues/venuesApi';
import { useStoredRead } from '../data/useStoredRead';
import { useLanguage } from '../i18n/useLanguage';
import { useDebouncedValue } from '../time/useDebouncedValue';
import { useVenueCaches } from './useVenueCaches';

const MAX_CITY_COUNT = 5;
const MAX_VENUE_COUNT = 20;
const DEBOUNCE_DELAY_MS = 250;

/** Cities and the venues on the phone answer at once; the server then adds venues from anywhere. */
export function useMapSearch(
  searchText: string,
  origin: Coordinates,
  listedCities: VenueCity[],
) {
  const language = useLanguage();
  const namePrefix = getNameSearchPrefix(searchText);
  const queriedPrefix = useDebouncedValue(namePrefix, DEBOUNCE_DELAY_MS);
  const serverVenues = useStoredRead(
    useGetVenuesByNameQuery(
      namePrefix && queriedPrefix === namePrefix ? namePrefix : skipToken,
    ),
  );
  const { cachedVenues } = useVenueCaches();
  const localIndex = useMemo(
    () =>
      cachedVenues.map(venue => ({
        venue,
        keys: listNameSearchKeys(venue.name),
      })),
    [cachedVenues],
  );

  const localVenues = localIndex
    .filter(
      ({ keys }) => namePrefix && keys.some(key => key.startsWith(namePrefix)),
    )
    .map(({ venue }) => venue);
  const venues = uniqBy(
    [...(serverVenues.data ?? []), ...localVenues],
    venue => venue.id,
  );
  const listedSlugs = new Set(listedCities.map(city => city.slug));
  const cities = partition(
    searchCities(searchText, CITY_NAME_LOADERS[language]()),
    city => listedSlugs.has(city.slug),
  ).flat();

  return {
    hasQuery: namePrefix !== undefined,
    cities: cities.slice(0, MAX_CITY_COUNT),
    venues: sortByDistance(venues, origin).slice(0, MAX_VENUE_COUNT),
    serverVenues,
  };
}
