import { maxBy } from 'es-toolkit';
import type { Recipe } from '../../../domain/recipes/types';
import { fetchRecipe, fetchRecipes } from '../../api/recipes';
import { baseApi } from '../baseApi';
import { defineStoredRead, type StoredRead } from '../reads/defineStoredRead';
import type { RootState } from '../types';

const recipesApi = baseApi.injectEndpoints({
  endpoints: build => ({
    getRecipes: build.query(defineStoredRead(fetchRecipes, ['recipes'])),
    getRecipe: build.query(defineStoredRead(fetchRecipe, ['recipes'])),
  }),
});

export const { useGetRecipesQuery, useGetRecipeQuery } = recipesApi;

/** Selects the most recently read list that contains the recipe. */
export function selectListWithRecipe(
  state: RootState,
  recipeId: string | null,
): StoredRead<Recipe[]> | undefined {
  const reads = recipesApi.util
    .selectCachedArgsForQuery(state, 'getRecipes')
    .flatMap(
      scope => recipesApi.endpoints.getRecipes.select(scope)(state).data ?? [],
    )
    .filter(read => read.value.some(recipe => recipe.id === recipeId));
  return maxBy(reads, read => read.readAt);
}
