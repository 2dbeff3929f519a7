import { useDeferredValue, useMemo, useState } from 'react';
import { hasSections } from '../../../domain/glossary/parseArticle';
import type { GlossaryCategory } from '../../../domain/glossary/types';
import { usePullToRefresh } from '../data/usePullToRefresh';
import { useGlossary } from './useGlossary';

export function useGlossaryBrowser() {
  const { entries, searchEntries, curatedTerms } = useGlossary();
  const [query, setQuery] = useState('');
  const [category, setCategory] = useState<GlossaryCategory | null>(null);
  const searchText = useDeferredValue(query.trim());

  const results = useMemo(
    () =>
      searchText
        ? searchEntries(searchText)
        : entries.filter(entry => !category || entry.category === category),
    [entries, searchEntries, searchText, category],
  );

  return {
    query,
    setQuery,
    category,
    setCategory,
    isSearching: searchText !== '',
    results,
    articles: useMemo(
      () => results.filter(entry => hasSections(entry.body)),
      [results],
    ),
    pullToRefresh: usePullToRefresh(curatedTerms),
  };
}
