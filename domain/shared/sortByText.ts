import { sortBy } from 'es-toolkit';
import { normalizeSearchText } from './normalizeSearchText';

/** Returns a copy of `items` ordered by `getText`, ignoring case and diacritics. */
export function sortByText<Item>(
  items: readonly Item[],
  getText: (item: Item) => string,
): Item[] {
  const entries = items.map(item => ({
    item,
    sortKey: normalizeSearchText(getText(item)),
  }));
  return sortBy(entries, ['sortKey']).map(({ item }) => item);
}
