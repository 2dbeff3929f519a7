import { useEffect, useMemo, useRef } from 'react';
import type { Recipe } from '../../../domain/recipes/types';
import { useUserId } from '../auth/useUserId';
import { useFriends } from '../friends/useFriends';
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

  const { refresh } = resource;
  const friendCount = friends?.length;
  const previousFriendCountRef = useRef(friendCount);
  useEffect(() => {
    const hasNewFriend =
      (friendCount ?? 0) > (previousFriendCountRef.current ?? Infinity);
    previousFriendCountRef.current = friendCount;
    if (hasNewFriend) {
      refresh();
    }
  }, [friendCount, refresh]);

  return resource;
}
