import { useState } from 'react';
import {
  isHiddenRecipe,
  type RecipeContent,
} from '../../../domain/recipes/types';
import { isVenueOwner } from '../../../domain/venues/isVenueOwner';
import type { Venue } from '../../../domain/venues/types';
import { useUserId } from '../auth/useUserId';
import type { Resource } from '../data/resource';
import { useVenue } from '../venues/useVenue';
import { DEFAULT_RECIPE_CONTENT } from './recipeFormValues';
import { useRecipe } from './useRecipe';

export interface RecipeEditorParams {
  /** The user's own recipe to change. */
  recipeId?: string;
  /** A recipe whose content a new recipe starts from. */
  templateId?: string;
  /** The venue under whose name a new recipe is saved. */
  venueId?: string;
}

export interface RecipeEditorSource {
  /** Null for a new recipe. */
  recipeId: string | null;
  initialContent: RecipeContent;
  venue: Pick<Venue, 'id' | 'name'> | null;
}

function useCurrentSource({
  recipeId,
  templateId,
  venueId,
}: RecipeEditorParams): Resource<RecipeEditorSource | null> {
  const userId = useUserId();
  const recipeResource = useRecipe(recipeId ?? templateId ?? null);
  const venueResource = useVenue(venueId ?? null);
  const recipe = recipeResource.data;
  const venue = venueResource.data;

  if (recipeId) {
    const source = recipe && {
      recipeId,
      initialContent: recipe,
      venue: recipe.venueId
        ? { id: recipe.venueId, name: recipe.authorName }
        : null,
    };
    const isForbidden =
      recipe &&
      (userId === null || recipe.authorId !== userId || isHiddenRecipe(recipe));
    return { ...recipeResource, data: isForbidden ? null : source };
  }
  if (templateId) {
    return {
      ...recipeResource,
      data: recipe && {
        recipeId: null,
        initialContent: { ...recipe, visibility: 'private' },
        venue: null,
      },
    };
  }
  if (venueId) {
    const initialContent: RecipeContent = {
      ...DEFAULT_RECIPE_CONTENT,
      visibility: 'public',
    };
    const isForbidden = venue && !isVenueOwner(venue, userId);
    return {
      ...venueResource,
      data: isForbidden
        ? null
        : venue && { recipeId: null, initialContent, venue },
    };
  }
  return {
    ...recipeResource,
    data: {
      recipeId: null,
      initialContent: DEFAULT_RECIPE_CONTENT,
      venue: null,
    },
  };
}

/** `data` is null when the recipe or venue is missing, or the user may not write it. */
export function useRecipeEditorSource(
  params: RecipeEditorParams,
): Resource<RecipeEditorSource | null> {
  const resource = useCurrentSource(params);
  // Signing in reloads the recipe; retaining the first source keeps the form mounted meanwhile.
  const [firstSource, setFirstSource] = useState(resource.data);
  if (!firstSource && resource.data) {
    setFirstSource(resource.data);
  }
  return { ...resource, data: firstSource ?? resource.data };
}
