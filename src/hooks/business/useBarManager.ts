import { orderBy } from 'es-toolkit';
import type { Bean } from '../../../domain/beans/types';
import { useWatchRecentBarItemsQuery } from '../../store/business/businessApi';
import { useCatalogBeans } from '../beans/useCatalogBeans';
import { useLiveRead } from '../data/useLiveRead';
import { useOverlaidList } from '../data/useOverlay';
import { useBarEntries, type BarEntry } from '../venues/useBarEntries';

function useRecentBarEntries(venueId: string, beans: Bean[]): BarEntry[] {
  const { data: barItems = [] } = useOverlaidList(
    useLiveRead(useWatchRecentBarItemsQuery(venueId)),
    'barItems',
  );
  const inactiveItems = barItems.filter(
    item => item.venueId === venueId && !item.active,
  );

  return orderBy(inactiveItems, ['sinceAt'], ['desc']).flatMap(barItem => {
    const bean = beans.find(({ id }) => id === barItem.beanId);
    return bean ? { barItem, bean } : [];
  });
}

export function useBarManager(
  venueId: string,
  pickedBeanId: string | undefined,
) {
  const beans = useCatalogBeans();

  return {
    entries: useBarEntries(venueId),
    recentEntries: useRecentBarEntries(venueId, beans),
    ownBeans: beans.filter(bean => bean.ownerVenueId === venueId),
    pickedBean: beans.find(bean => bean.id === pickedBeanId),
  };
}
