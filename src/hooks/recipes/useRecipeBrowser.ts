import { memoize, unionBy } from 'es-toolkit';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { BrewMethod } from '../../../domain/brewing/brewMethods';
import {
  filterRecipes,
  type RecipeFilterName,
} from '../../../domain/recipes/filterRecipes';
import { createRecipeSearch } from '../../../domain/recipes/searchRecipes';
import type { AuthorType, Recipe } from '../../../domain/recipes/types';
import { useAppDispatch } from '../../store/hooks';
import {
  recipeFiltersCleared,
  recipeFilterToggled,
} from '../../store/recipes/recipeFiltersSlice';
import { combineResources } from '../data/resource';
import { useOwnRecipes } from './useOwnRecipes';
import { usePublicRecipeSearch } from './usePublicRecipeSearch';
import { useRecipeCriteria } from './useRecipeCriteria';
import { useRecipeFeed } from './useRecipeFeed';
import { useSharedRecipes } from './useSharedRecipes';

export const RECIPE_VIEWS = ['discover', 'own', 'shared'] as const;
export type RecipeView = (typeof RECIPE_VIEWS)[number];

export type RecipeBrowser = ReturnType<typeof useRecipeBrowser>;

function useSearchResults(recipes: Recipe[], searchText: string): Recipe[] {
  const { t } = useTranslation('brewing');
  const searchRecipes = useMemo(() => {
    const getMethodName = memoize((method: BrewMethod) =>
      t(`methods.${method}`),
    );
    return createRecipeSearch(recipes, recipe => getMethodName(recipe.method));
  }, [recipes, t]);
  return useMemo(() => searchRecipes(searchText), [searchRecipes, searchText]);
}

/** The state of the Recipes screen. The filters apply to the `discover` view only. */
export function useRecipeBrowser(view: RecipeView) {
  const dispatch = useAppDispatch();
  const [searchText, setSearchText] = useState('');
  const [authorType, setAuthorType] = useState<AuthorType | null>(null);
  const isDiscoverView = view === 'discover';
  const { activeCriteria, availableCriteria } = useRecipeCriteria();
  const feed = useRecipeFeed(activeCriteria.gear);
  const publicSearch = usePublicRecipeSearch(isDiscoverView ? searchText : '');
  const source = {
    discover: feed.resource,
    own: useOwnRecipes(),
    shared: useSharedRecipes(),
  }[view];

  const fetchedCandidates = isDiscoverView
    ? publicSearch.resource.data
    : undefined;
  const candidates = useMemo(
    () =>
      unionBy(source.data ?? [], fetchedCandidates ?? [], recipe => recipe.id),
    [source.data, fetchedCandidates],
  );
  const searchResults = useSearchResults(candidates, searchText);
  const recipes = useMemo(() => {
    if (!isDiscoverView) {
      return searchResults;
    }
    return filterRecipes(searchResults, activeCriteria).filter(
      recipe => authorType === null || recipe.authorType === authorType,
    );
  }, [searchResults, isDiscoverView, activeCriteria, authorType]);

  function clearFilters(): void {
    setAuthorType(null);
    dispatch(recipeFiltersCleared());
  }

  return {
    view,
    activeCriteria,
    availableCriteria,
    searchText,
    setSearchText,
    authorType,
    setAuthorType,
    resource: combineResources(
      [source, publicSearch.resource],
      source.data && recipes,
    ),
    hasFilters:
      isDiscoverView &&
      [authorType, ...Object.values(activeCriteria)].some(Boolean),
    clearFilters,
    toggleFilter: (filterName: RecipeFilterName) =>
      dispatch(recipeFilterToggled(filterName)),
    isIncomplete:
      isDiscoverView && (feed.isLoading || publicSearch.isSearching),
    loadMoreAction: isDiscoverView && feed.hasMore ? feed.loadMoreAction : null,
  };
}
