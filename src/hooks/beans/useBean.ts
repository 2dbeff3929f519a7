import { useEffect, useState } from 'react';
import type { AnyBean } from '../../../domain/beans/types';
import type { Resource } from '../data/resource';
import { useBeanCatalog } from './useBeanCatalog';

/** Returns one bean. Null means that it is still missing after a sync of the catalog. */
export function useBean(beanId: string): Resource<AnyBean | null> {
  const { beansById, resource } = useBeanCatalog();
  const [syncedBeanId, setSyncedBeanId] = useState<string>();
  const { refresh, errorReason } = resource;
  const bean = beansById.get(beanId);

  useEffect(() => {
    if (!bean) {
      refresh().then(() => setSyncedBeanId(beanId));
    }
  }, [bean, beanId, refresh]);

  const isMissing = syncedBeanId === beanId && errorReason === undefined;
  return { ...resource, data: bean ?? (isMissing ? null : undefined) };
}
