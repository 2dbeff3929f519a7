import { useMemo, useState } from 'react';
import type { Viewport } from '../../../domain/map/types';
import { countVenues } from '../../../domain/map/venueAreas';
import type { ViewportContent } from '../../../domain/map/venueCache';
import {
  filterVenues,
  type VenueFilter,
} from '../../../domain/map/venueFilter';
import { containsPoint } from '../../../domain/map/viewport';
import { sortByDistance } from '../../../domain/shared/sortByDistance';
import type { Venue } from '../../../domain/venues/types';
import { useCatalogBeans } from '../beans/useCatalogBeans';
import type { Resource } from '../data/resource';
import { useNow } from '../time/useNow';
import { useViewportContent } from './useViewportContent';

export interface MapVenues {
  status: 'loading' | 'failed' | ViewportContent['kind'];
  /** What the pins show: the filtered venues in and around the viewport, or counts. */
  pinContent: ViewportContent;
  /** The venues in the viewport, from its centre. */
  visibleVenues: Venue[];
  matchingVenues: Venue[];
  /** The number of venues in the viewport; an estimate when `status` is `counts`. */
  venueCount: number;
  resource: Resource<ViewportContent>;
}

/** A hidden map loads nothing, so `isEnabled` is false while another screen covers it. */
export function useMapVenues(
  viewport: Viewport,
  filter: VenueFilter,
  isEnabled: boolean,
): MapVenues {
  const resource = useViewportContent(isEnabled ? viewport : null);
  const beans = useCatalogBeans();
  const now = useNow();

  // The previous content stays on the map while the next viewport loads.
  const [content, setContent] = useState(resource.data);
  if (resource.data && resource.data !== content) {
    setContent(resource.data);
  }

  return useMemo(() => {
    const pendingStatus = resource.errorReason ? 'failed' : 'loading';
    if (content?.kind === 'counts') {
      return {
        status: resource.data ? 'counts' : pendingStatus,
        pinContent: content,
        visibleVenues: [],
        matchingVenues: [],
        venueCount: countVenues(
          content.cells.filter(cell => containsPoint(viewport, cell)),
        ),
        resource,
      };
    }
    const isVisible = (venue: Venue) => containsPoint(viewport, venue);
    const venues = content?.venues ?? [];
    const filteredVenues = filterVenues(venues, filter, {
      beans,
      now: new Date(now),
    });
    const visibleVenues = sortByDistance(venues.filter(isVisible), viewport);
    const matchingVenues = filteredVenues.filter(isVisible);
    return {
      status:
        resource.data || matchingVenues.length > 0 ? 'venues' : pendingStatus,
      pinContent: { kind: 'venues', venues: filteredVenues },
      visibleVenues,
      matchingVenues,
      venueCount: visibleVenues.length,
      resource,
    };
  }, [beans, content, filter, now, resource, viewport]);
}
