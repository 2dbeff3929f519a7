import { memoize } from 'es-toolkit';
import { useDeferredValue, useMemo } from 'react';
import { searchBeans } from '../../../domain/beans/filterBeans';
import type { AnyBean } from '../../../domain/beans/types';
import { normalizeSearchText } from '../../../domain/shared/normalizeSearchText';
import { useBeanLabels } from './useBeanLabels';

/** Searches `beans` by name, roaster, origin, process and notes, in the active language. */
export function useBeanSearch<T extends AnyBean>(
  beans: T[],
  query: string,
): T[] {
  const labels = useBeanLabels();
  const deferredQuery = useDeferredValue(query);

  const getSearchText = useMemo(() => {
    // Thousands of beans share a few hundred labels, and a translation lookup is slow.
    const getOriginName = memoize(labels.getOriginName);
    const getProcessName = memoize(labels.getProcessName);
    const getNoteName = memoize(labels.getNoteName);
    return memoize((bean: AnyBean) =>
      normalizeSearchText(
        [
          bean.name,
          bean.roasterName,
          bean.origin && getOriginName(bean.origin),
          bean.process && getProcessName(bean.process),
          ...bean.notes.map(note => getNoteName(note)),
        ].join(' '),
      ),
    );
  }, [labels]);

  return useMemo(
    () => searchBeans(beans, deferredQuery, getSearchText),
    [beans, deferredQuery, getSearchText],
  );
}
