import { useMemo, useState } from 'react';
import { containsPoint, createViewport } from '../../../domain/map/viewport';
import { sortByDistance } from '../../../domain/shared/sortByDistance';
import type { Venue } from '../../../domain/venues/types';
import type { Resource } from '../data/resource';
import { useReferencePosition } from '../map/useReferencePosition';
import { useViewportContent } from '../map/useViewportContent';

const MAX_SPAN_METERS = 20000;
const MIN_SPAN_METERS = 200;

/**
 * Returns the venues within about 10 km of the reference position, from the nearest.
 * The area shrinks until its venues fit in one load. The list is empty without a reference position.
 */
export function useNearbyVenues(): Resource<Venue[]> {
  const origin = useReferencePosition();
  const [spanMeters, setSpanMeters] = useState(MAX_SPAN_METERS);
  const viewport = useMemo(
    () => origin && createViewport(origin, spanMeters),
    [origin, spanMeters],
  );
  const resource = useViewportContent(viewport);

  if (resource.data?.kind === 'counts' && spanMeters > MIN_SPAN_METERS) {
    setSpanMeters(spanMeters / 2);
  }

  return useMemo(() => {
    if (!viewport) {
      return { ...resource, data: [] };
    }
    const venues =
      resource.data?.kind === 'venues' ? resource.data.venues : undefined;
    return {
      ...resource,
      data:
        venues &&
        sortByDistance(
          venues.filter(venue => containsPoint(viewport, venue)),
          viewport,
        ),
    };
  }, [resource, viewport]);
}
