import type { AnyBean } from '../../../domain/beans/types';
import {
  CATALOG_BEANS,
  PERSONAL_BEANS,
  selectBeans,
  selectBeansById,
} from '../../store/beans/beanCatalog';
import { useAppSelector } from '../../store/hooks';
import { useUserId } from '../auth/useUserId';
import type { Resource } from '../data/resource';
import { useSyncedCollection } from '../data/useSyncedCollection';
import { useLatestCallback } from '../useLatestCallback';

interface BeanCatalog {
  /** The catalog and the user's personal beans, by name. Empty while loading. */
  beans: AnyBean[];
  beansById: ReadonlyMap<string, AnyBean>;
  resource: Resource<AnyBean[]>;
}

export function useBeanCatalog(): BeanCatalog {
  const isGuest = useUserId() === null;
  const catalog = useSyncedCollection(CATALOG_BEANS);
  const personal = useSyncedCollection(PERSONAL_BEANS);
  const beans = useAppSelector(selectBeans);
  const beansById = useAppSelector(selectBeansById);
  const refresh = useLatestCallback(async () => {
    await Promise.all([catalog.refresh(), personal.refresh()]);
  });

  // A partial catalog would name the wrong best match, so it shows only after a failure.
  const isCatalogReady =
    catalog.isComplete ||
    (catalog.errorReason !== undefined && beans.length > 0);
  const isPersonalReady =
    isGuest || personal.isComplete || personal.errorReason !== undefined;

  return {
    beans,
    beansById,
    resource: {
      data: isCatalogReady && isPersonalReady ? beans : undefined,
      errorReason: catalog.errorReason ?? personal.errorReason,
      refresh,
    },
  };
}
