import { uniqBy } from 'es-toolkit';
import { useMemo, useState } from 'react';
import type { Brewer } from '../../../domain/brewing/brewers';
import { listGearMethods } from '../../../domain/recipes/filterRecipes';
import type { Recipe } from '../../../domain/recipes/types';
import { fetchFeedPage, listNextCursors } from '../../api/recipes';
import { useGetRecipesQuery } from '../../store/recipes/recipesApi';
import { useOverlaidList } from '../data/useOverlay';
import { useServerCall } from '../data/useServerCall';
import { useStoredRead } from '../data/useStoredRead';
import { useAction } from '../useAction';
import { useIsDiscoverable } from './useIsDiscoverable';
import { useStarterRecipes } from './useStarterRecipes';

interface FeedPage {
  recipes: Recipe[];
  readAt: number;
}

const NO_PAGES: FeedPage[] = [];

/** Reads the public recipes for `gear` in pages. The starter recipes are always included. */
export function useRecipeFeed(gear: readonly Brewer[] | null) {
  const methods = gear && listGearMethods(gear).sort();
  const starterRecipes = useStarterRecipes();
  const isDiscoverable = useIsDiscoverable();
  const firstPage = useStoredRead(
    useGetRecipesQuery({ kind: 'feed', methods }),
  );
  const fetchPage = useServerCall(fetchFeedPage);
  const [laterPagesByMethods, setLaterPagesByMethods] = useState<
    Record<string, FeedPage[]>
  >({});
  const laterPages = laterPagesByMethods[String(methods)] ?? NO_PAGES;
  const nextCursors = listNextCursors(
    laterPages.at(-1)?.recipes ?? firstPage.data ?? [],
  );

  const fetchedRecipes = useMemo(
    () =>
      uniqBy(
        [
          ...(firstPage.data ?? []),
          ...laterPages.flatMap(page => page.recipes),
        ],
        recipe => recipe.id,
      ),
    [firstPage.data, laterPages],
  );
  const oldestReadAt = Math.min(
    firstPage.readAt,
    ...laterPages.map(page => page.readAt),
  );
  const overlaidRecipes = useOverlaidList(
    { ...firstPage, data: fetchedRecipes, readAt: oldestReadAt },
    'recipes',
  ).data;
  const recipes = useMemo(
    () => [
      ...(overlaidRecipes ?? []).filter(isDiscoverable),
      ...starterRecipes,
    ],
    [overlaidRecipes, isDiscoverable, starterRecipes],
  );

  const loadMoreAction = useAction(async () => {
    const page = {
      readAt: Date.now(),
      recipes: await fetchPage(methods, nextCursors),
    };
    setLaterPagesByMethods({ [String(methods)]: [...laterPages, page] });
  });

  function refreshFeed(): Promise<void> {
    setLaterPagesByMethods({});
    return firstPage.refresh();
  }

  const isLoading =
    firstPage.data === undefined && firstPage.errorReason === undefined;
  return {
    resource: {
      data: recipes,
      errorReason: firstPage.errorReason,
      refresh: refreshFeed,
    },
    isLoading,
    hasMore: nextCursors.length > 0,
    loadMoreAction,
  };
}
