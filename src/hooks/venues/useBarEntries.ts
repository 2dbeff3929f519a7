import { useEffect } from 'react';
import { isPersonalBean, type Bean } from '../../../domain/beans/types';
import type { BarItem } from '../../../domain/venues/types';
import type { Overlaid } from '../../store/writeQueue/overlay';
import { useBeanCatalog } from '../beans/useBeanCatalog';
import { refreshResources, type Resource } from '../data/resource';
import { useLatestCallback } from '../useLatestCallback';
import { useBarItems } from './useBarItems';

export interface BarEntry {
  barItem: Overlaid<BarItem>;
  bean: Bean;
}

/** Follows a venue's active bar items, each with its bean. */
export function useBarEntries(venueId: string): Resource<BarEntry[]> {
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

  const entries = barItems.data?.flatMap(barItem => {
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
