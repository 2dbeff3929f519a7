import { uniqBy } from 'es-toolkit';
import type { BrewMethod } from '../../../domain/brewing/brewMethods';
import { useOwnRecipes } from '../recipes/useOwnRecipes';
import { useRecipeFeed } from '../recipes/useRecipeFeed';
import { useSharedRecipes } from '../recipes/useSharedRecipes';

/** Returns the user's own, shared, public and starter recipes for `method`, in that order. */
export function useMethodRecipes(method: BrewMethod) {
  const resources = [
    useOwnRecipes(),
    useSharedRecipes(),
    useRecipeFeed(null).resource,
  ];
  const recipes = resources
    .flatMap(resource => resource.data ?? [])
    .filter(recipe => recipe.method === method);
  return uniqBy(recipes, recipe => recipe.id);
}
