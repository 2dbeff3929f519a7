import { splitWords } from '../shared/textSearch';
import type { FlavorNote } from './flavorNotes';
import type { BeanOrigin } from './origins';
import type { AnyBean, BeanProcess, RoastLevel } from './types';

/** A bean passes when it has any listed value of every non-empty list. */
export interface BeanFilters {
  origins: BeanOrigin[];
  processes: BeanProcess[];
  roasts: RoastLevel[];
  notes: FlavorNote[];
}

export const EMPTY_BEAN_FILTERS: BeanFilters = {
  origins: [],
  processes: [],
  roasts: [],
  notes: [],
};

function matchesFilter<T>(selected: T[], values: (T | null)[]): boolean {
  return (
    selected.length === 0 || selected.some(value => values.includes(value))
  );
}

export function filterBeans<T extends AnyBean>(
  beans: T[],
  filters: BeanFilters,
): T[] {
  return beans.filter(
    bean =>
      matchesFilter(filters.origins, [bean.origin]) &&
      matchesFilter(filters.processes, [bean.process]) &&
      matchesFilter(filters.roasts, [bean.roast]) &&
      matchesFilter(filters.notes, bean.notes),
  );
}

/**
 * Returns the beans whose text contains every word of `query`.
 * `getSearchText` must return text that `normalizeSearchText` has folded.
 */
export function searchBeans<T extends AnyBean>(
  beans: T[],
  query: string,
  getSearchText: (bean: T) => string,
): T[] {
  const terms = splitWords(query);
  if (terms.length === 0) {
    return beans;
  }
  return beans.filter(bean => {
    const searchText = getSearchText(bean);
    return terms.every(term => searchText.includes(term));
  });
}
