import { useMemo, useState } from 'react';
import type { Venue } from '../../../domain/venues/types';
import { BEAN_RATINGS, WANTED_BEANS } from '../../store/matching/collections';
import type { Resource } from '../data/resource';
import { useSyncedCollection } from '../data/useSyncedCollection';
import { useNearbyVenues } from '../venues/useNearbyVenues';

export const LAB_VIEWS = ['all', 'nearby', 'wanted', 'rated'] as const;
type LabView = (typeof LAB_VIEWS)[number];

/** What a view shows under a bean's name. */
export interface ViewDetail {
  nearestVenue?: Venue;
  ratingScore?: number;
}

/** `venues` must be ordered from the nearest. */
function indexNearestVenues(venues: Venue[]): Map<string, ViewDetail> {
  const details = new Map<string, ViewDetail>();
  for (const venue of venues) {
    for (const { beanId } of venue.barSummary) {
      if (!details.has(beanId)) {
        details.set(beanId, { nearestVenue: venue });
      }
    }
  }
  return details;
}

/** Holds the selected view. `detailsByBeanId` has the view's beans, or is null for all beans. */
export function useLabView() {
  const [view, setView] = useState<LabView>('all');
  const nearbyVenues = useNearbyVenues();
  const wantedBeans = useSyncedCollection(WANTED_BEANS);
  const ratings = useSyncedCollection(BEAN_RATINGS);

  const detailsByBeanId = useMemo((): Map<string, ViewDetail> | null => {
    switch (view) {
      case 'all':
        return null;
      case 'nearby':
        return indexNearestVenues(nearbyVenues.data ?? []);
      case 'wanted':
        return new Map(wantedBeans.data?.map(({ beanId }) => [beanId, {}]));
      case 'rated':
        return new Map(
          ratings.data?.map(({ beanId, score }) => [
            beanId,
            { ratingScore: score },
          ]),
        );
    }
  }, [view, nearbyVenues.data, wantedBeans.data, ratings.data]);

  const resources: Record<LabView, Resource<unknown> | null> = {
    all: null,
    nearby: nearbyVenues,
    wanted: wantedBeans,
    rated: ratings,
  };

  return { view, setView, detailsByBeanId, viewResource: resources[view] };
}
