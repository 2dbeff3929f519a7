import { useMemo } from 'react';
import { isPersonalBean, type Bean } from '../../../domain/beans/types';
import { useBeanCatalog } from './useBeanCatalog';

/** Returns the public beans, which are the only ones that a venue can list. */
export function useCatalogBeans(): Bean[] {
  const { beans } = useBeanCatalog();
  return useMemo(
    () => beans.filter((bean): bean is Bean => !isPersonalBean(bean)),
    [beans],
  );
}
