import { skipToken } from '@reduxjs/toolkit/query';
import { isStarterRecipeId } from '../../../domain/recipes/starterRecipes';
import type { Recipe } from '../../../domain/recipes/types';
import { idSchema } from '../../../domain/shared/fieldSchemas';
import { useAppSelector } from '../../store/hooks';
import {
  selectListWithRecipe,
  useGetRecipeQuery,
} from '../../store/recipes/recipesApi';
import type { Overlaid } from '../../store/writeQueue/overlay';
import { useUserId } from '../auth/useUserId';
import type { Resource } from '../data/resource';
import { useOverlaidDocument } from '../data/useOverlay';
import { useStoredRead } from '../data/useStoredRead';
import { useFriends } from '../friends/useFriends';
import { useStarterRecipes } from './useStarterRecipes';

/** Prefers a newer copy from a list, so a listed recipe opens at once and offline. */
function useStoredRecipe(
  recipeId: string | null,
): Resource<Overlaid<Recipe> | null> {
  const documentRead = useStoredRead(useGetRecipeQuery(recipeId ?? skipToken));
  const listRead = useAppSelector(state =>
    selectListWithRecipe(state, recipeId),
  );
  const newestRead =
    listRead && listRead.readAt > documentRead.readAt
      ? {
          ...documentRead,
          readAt: listRead.readAt,
          data: listRead.value.find(recipe => recipe.id === recipeId),
        }
      : documentRead;
  return useOverlaidDocument(newestRead, 'recipes', recipeId);
}

/** `data` is null when `recipeId` is null, or the recipe is deleted or hidden from the user. */
export function useRecipe(
  recipeId: string | null,
): Resource<Overlaid<Recipe> | null> {
  const userId = useUserId();
  const friends = useFriends().data;
  const starterRecipes = useStarterRecipes();
  const isStored =
    recipeId !== null &&
    idSchema.isValidSync(recipeId) &&
    !isStarterRecipeId(recipeId);
  const resource = useStoredRecipe(isStored ? recipeId : null);

  if (!isStored) {
    return {
      ...resource,
      data: starterRecipes.find(recipe => recipe.id === recipeId) ?? null,
    };
  }
  const recipe = resource.data;
  const isByFormerFriend =
    recipe?.visibility === 'friends' &&
    recipe.authorId !== userId &&
    friends?.every(friend => friend.userId !== recipe.authorId);
  return isByFormerFriend ? { ...resource, data: null } : resource;
}
