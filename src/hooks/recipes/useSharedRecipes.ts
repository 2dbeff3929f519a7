import { useMemo } from 'react';
import type { Recipe } from '../../../domain/recipes/types';
import { useUserId } from '../auth/useUserId';
import { useFriends } from '../friends/useFriends';
import { useOnFriendAdded } from '../friends/useOnFriendAdded';
import { useRecipeList, type RecipeListResource } from './useRecipeList';

/** Reads the friends-only recipes of the user's current friends. */
export function useSharedRecipes(): RecipeListResource {
  const userId = useUserId();
  const friends = useFriends().data;
  // A stored copy may still hold the recipes of a former friend.
  const isByFriend = useMemo(() => {
    const friendIds =
      friends && new Set<string | null>(friends.map(friend => friend.userId));
    return (recipe: Recipe) =>
      friendIds?.has(recipe.authorId) ?? recipe.authorId !== userId;
  }, [friends, userId]);
  const resource = useRecipeList(
    userId ? { kind: 'shared', userId } : null,
    isByFriend,
  );

  useOnFriendAdded(resource.refresh);

  return resource;
}
