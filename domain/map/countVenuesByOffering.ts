import { compact } from 'es-toolkit';
import type { Bean } from '../beans/types';
import type { Venue } from '../venues/types';

/** Counts the `venues` that a filter for each bean, or for each roaster, would keep. */
export function countVenuesByOffering(
  venues: readonly Venue[],
  beans: readonly Pick<Bean, 'id' | 'roasterId' | 'roasterName'>[],
) {
  const roasterNamesByBeanId = new Map(
    beans.map(bean => [bean.id, bean.roasterName]),
  );
  const roasterNamesByVenueId = new Map(
    beans.map(bean => [bean.roasterId, bean.roasterName]),
  );
  const countsByBeanId = new Map<string, number>();
  const countsByRoasterName = new Map(beans.map(bean => [bean.roasterName, 0]));

  for (const venue of venues) {
    const beanIds = venue.barSummary.map(item => item.beanId);
    incrementCounts(countsByBeanId, beanIds);
    incrementCounts(
      countsByRoasterName,
      compact([
        roasterNamesByVenueId.get(venue.id),
        ...beanIds.map(beanId => roasterNamesByBeanId.get(beanId)),
      ]),
    );
  }
  return { countsByBeanId, countsByRoasterName };
}

function incrementCounts(counts: Map<string, number>, keys: string[]): void {
  for (const key of new Set(keys)) {
    counts.set(key, (counts.get(key) ?? 0) + 1);
  }
}
