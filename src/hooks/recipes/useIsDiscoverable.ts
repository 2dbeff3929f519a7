import { useCallback } from 'react';
import { isPublicRecipe, type Recipe } from '../../../domain/recipes/types';
import { useBlockedUsers } from '../threads/useBlockedUsers';

/** Returns a predicate for public recipes whose author the user has not blocked. */
export function useIsDiscoverable(): (recipe: Recipe) => boolean {
  const { blockedUserIds } = useBlockedUsers();
  return useCallback(
    recipe =>
      isPublicRecipe(recipe) &&
      !(recipe.authorId !== null && blockedUserIds.has(recipe.authorId)),
    [blockedUserIds],
  );
}
