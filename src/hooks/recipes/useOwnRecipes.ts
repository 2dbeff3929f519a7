import { useCallback } from 'react';
import { useUserId } from '../auth/useUserId';
import { useRecipeList, type RecipeListResource } from './useRecipeList';

export function useOwnRecipes(): RecipeListResource {
  const userId = useUserId();
  return useRecipeList(
    userId ? { kind: 'own', userId } : null,
    useCallback(recipe => recipe.authorId === userId, [userId]),
  );
}
