import { useEffect, useState } from 'react';
import { selectSearchTerm } from '../../../domain/recipes/searchTerms';
import { useIsDiscoverable } from './useIsDiscoverable';
import { useRecipeList } from './useRecipeList';

const DEBOUNCE_DELAY_MS = 350;

/** Fetches candidates for `searchText` from all public recipes, including those beyond the loaded pages. */
export function usePublicRecipeSearch(searchText: string) {
  const term = selectSearchTerm(searchText);
  const [debouncedTerm, setDebouncedTerm] = useState(term);
  const resource = useRecipeList(
    debouncedTerm === null ? null : { kind: 'search', term: debouncedTerm },
    useIsDiscoverable(),
  );

  useEffect(() => {
    const timer = setTimeout(() => setDebouncedTerm(term), DEBOUNCE_DELAY_MS);
    return () => clearTimeout(timer);
  }, [term]);

  const isSettled =
    term === debouncedTerm &&
    (resource.data !== undefined || resource.errorReason !== undefined);
  return { resource, isSearching: term !== null && !isSettled };
}
