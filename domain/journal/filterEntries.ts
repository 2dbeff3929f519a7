import { memoize } from 'es-toolkit';
import type { BrewMethod } from '../brewing/brewMethods';
import { normalizeSearchText } from '../shared/normalizeSearchText';
import { splitWords } from '../shared/textSearch';
import type { BrewEntry } from './types';

export interface JournalFilters {
  searchText: string;
  beanId: string | null;
  method: BrewMethod | null;
  rating: number | null;
}

export const EMPTY_JOURNAL_FILTERS: JournalFilters = {
  searchText: '',
  beanId: null,
  method: null,
  rating: null,
};

/**
 * Returns a function that filters `entries`. Every word of `searchText` must occur in the entry.
 * An entry's text is normalized by the first search and reused by later keystrokes.
 */
export function createEntryFilter(
  entries: readonly BrewEntry[],
  getMethodLabel: (method: BrewMethod) => string,
): (filters: JournalFilters) => BrewEntry[] {
  const getCachedMethodLabel = memoize(getMethodLabel);
  const getSearchableText = memoize(
    ({
      beanName,
      method,
      recipeTitle,
      grinder,
      grindSetting,
      notes,
    }: BrewEntry) =>
      normalizeSearchText(
        [
          beanName,
          getCachedMethodLabel(method),
          recipeTitle,
          grinder,
          grindSetting,
          notes,
        ].join(' '),
      ),
  );
  return ({ searchText, beanId, method, rating }) => {
    const words = splitWords(searchText);
    return entries.filter(
      entry =>
        (beanId === null || entry.beanId === beanId) &&
        (method === null || entry.method === method) &&
        (rating === null || entry.rating === rating) &&
        words.every(word => getSearchableText(entry).includes(word)),
    );
  };
}
