import { selectSearchTerm } from '../../../domain/recipes/searchTerms';
import { useDebouncedValue } from '../time/useDebouncedValue';
import { useIsDiscoverable } from './useIsDiscoverable';
import { useRecipeList } from './useRecipeList';

const DEBOUNCE_DELAY_MS = 350;

/** Fetches candidates for `searchText` from all public recipes, including those beyond the loaded pages. */
export function usePublicRecipeSearch(searchText: string) {
  const term = selectSearchTerm(searchText);
  const debouncedTerm = useDebouncedValue(term, DEBOUNCE_DELAY_MS);
  const resource = useRecipeList(
    debouncedTerm === null ? null : { kind: 'search', term: debouncedTerm },
    useIsDiscoverable(),
  );

  const isSettled =
    term === debouncedTerm &&
    (resource.data !== undefined || resource.errorReason !== undefined);
  return { resource, isSearching: term !== null && !isSettled };
}
