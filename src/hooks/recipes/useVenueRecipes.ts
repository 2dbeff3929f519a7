import { unionBy } from 'es-toolkit';
import { useCallback } from 'react';
import type { Recipe } from '../../../domain/recipes/types';
import { useIsDiscoverable } from './useIsDiscoverable';
import { useOwnRecipes } from './useOwnRecipes';
import { useRecipeList, type RecipeListResource } from './useRecipeList';

/** Reads a venue's public recipes without those of blocked authors, followed by the user's own unpublished recipes for it. */
export function useVenueRecipes(venueId: string): RecipeListResource {
  const isVenueRecipe = useCallback(
    (recipe: Recipe) => recipe.venueId === venueId,
    [venueId],
  );
  const isDiscoverable = useIsDiscoverable();
  const resource = useRecipeList({ kind: 'venue', venueId }, isVenueRecipe);
  const publicRecipes = resource.data?.filter(isDiscoverable);
  const ownRecipes = useOwnRecipes().data?.filter(isVenueRecipe) ?? [];
  return {
    ...resource,
    data:
      publicRecipes && unionBy(publicRecipes, ownRecipes, recipe => recipe.id),
  };
}
