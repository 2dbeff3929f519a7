import { useEffect } from 'react';
import {
  CITY_SPAN_METERS,
  containsPoint,
  createViewport,
} from '../../../domain/map/viewport';
import type { Venue } from '../../../domain/venues/types';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import {
  cityShown,
  selectLastCity,
  type MapCity,
} from '../../store/map/mapSlice';
import { useFormatters } from '../i18n/useFormatters';
import type { MapCamera } from './useMapCamera';

/** About 55 km. A taller viewport shows a region, not a city. */
const MAX_CITY_LAT_DELTA = 0.5;

/** Names the city in view, and remembers it for launches without a position. */
export function useMapCity(
  { viewport, showViewport }: MapCamera,
  visibleVenues: Venue[],
) {
  const { formatCity } = useFormatters();
  const dispatch = useAppDispatch();
  const lastCity = useAppSelector(selectLastCity);
  const isCityScale = viewport.latDelta <= MAX_CITY_LAT_DELTA;
  const centralVenue = isCityScale ? visibleVenues[0] : undefined;

  useEffect(() => {
    if (centralVenue && centralVenue.citySlug !== lastCity?.slug) {
      const { citySlug, city, lat, lon } = centralVenue;
      dispatch(cityShown({ slug: citySlug, name: city, lat, lon }));
    }
  }, [centralVenue, dispatch, lastCity]);

  function showCity(city: MapCity): void {
    dispatch(cityShown(city));
    showViewport(createViewport(city, CITY_SPAN_METERS));
  }

  const visibleLastCity =
    isCityScale && lastCity && containsPoint(viewport, lastCity)
      ? lastCity
      : undefined;
  const visibleCity = centralVenue ?? visibleLastCity;
  return {
    cityName: visibleCity ? formatCity(visibleCity) : undefined,
    showCity,
  };
}
