import { useMemo } from 'react';
import type { Viewport } from '../../../domain/map/types';
import { sortVenues, type VenueOrder } from '../../../domain/map/venueOrder';
import type { Venue } from '../../../domain/venues/types';
import { usePosition } from '../device/usePosition';
import { useBeanScores } from '../matching/useBeanScores';

/** Measures distance from the user or, without their position, from the centre of `viewport`. */
export function useSortedVenues(
  venues: Venue[],
  order: VenueOrder,
  viewport: Viewport,
): Venue[] {
  const origin = usePosition().position ?? viewport;
  const beanScores = useBeanScores();
  return useMemo(
    () => sortVenues(venues, order, { origin, beanScores }),
    [beanScores, order, origin, venues],
  );
}
