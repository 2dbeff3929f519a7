import { unionBy } from 'es-toolkit';
import { useCallback } from 'react';
import type { Recipe } from '../../../domain/recipes/types';
import { useOwnRecipes } from './useOwnRecipes';
import { useRecipeList, type RecipeListResource } from './useRecipeList';

/** Reads a venue's public recipes, followed by the user's own unpublished recipes for it. */
export function useVenueRecipes(venueId: string): RecipeListResource {
  const isVenueRecipe = useCallback(
    (recipe: Recipe) => recipe.venueId === venueId,
    [venueId],
  );
  const resource = useRecipeList({ kind: 'venue', venueId }, isVenueRecipe);
  const ownRecipes = useOwnRecipes().data?.filter(isVenueRecipe) ?? [];
  return {
    ...resource,
    data:
      resource.data && unionBy(resource.data, ownRecipes, recipe => recipe.id),
  };
}
