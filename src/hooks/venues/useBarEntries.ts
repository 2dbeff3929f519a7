import { useEffect } from 'react';
import { isPersonalBean, type Bean } from '../../../domain/beans/types';
import { getBarItemId } from '../../../domain/venues/barItems';
import type { BarItem, BarSummaryItem } from '../../../domain/venues/types';
import type { Overlaid } from '../../store/writeQueue/overlay';
import { useBeanCatalog } from '../beans/useBeanCatalog';
import { refreshResources, type Resource } from '../data/resource';
import { useLatestCallback } from '../useLatestCallback';
import { useBarItems } from './useBarItems';

export interface BarEntry {
  barItem: Overlaid<BarItem>;
  bean: Bean;
}

/** Follows a venue's active bar items, each with its bean. `barSummary` replaces them while they cannot be read. */
export function useBarEntries(
  venueId: string,
  barSummary?: BarSummaryItem[],
): Resource<BarEntry[]> {
  const barItems = useBarItems(venueId);
  const { beansById, resource: catalog } = useBeanCatalog();
  const refreshCatalog = useLatestCallback(catalog.refresh);

  // An owner can put a bean on bar moments after adding it to the catalog.
  const missingBeanId =
    catalog.data &&
    barItems.data?.find(item => !beansById.has(item.beanId))?.beanId;
  useEffect(() => {
    if (missingBeanId) {
      refreshCatalog();
    }
  }, [missingBeanId, refreshCatalog]);

  const summaryItems = barSummary?.map((item): BarItem => ({
    ...item,
    id: getBarItemId({ ...item, venueId }),
    venueId,
    active: true,
  }));
  const items =
    barItems.data ?? (barItems.errorReason ? summaryItems : undefined);
  const entries = items?.flatMap(barItem => {
    const bean = beansById.get(barItem.beanId);
    return bean && !isPersonalBean(bean) ? { barItem, bean } : [];
  });

  return {
    data: catalog.data && entries,
    errorReason:
      barItems.errorReason ?? (catalog.data ? undefined : catalog.errorReason),
    refresh: () => refreshResources([barItems, catalog]),
  };
}
