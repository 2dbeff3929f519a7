import { skipToken } from '@reduxjs/toolkit/query';
import { sortBy } from 'es-toolkit';
import { useMemo } from 'react';
import type { Friend, FriendList } from '../../../domain/friends/types';
import { normalizeSearchText } from '../../../domain/shared/normalizeSearchText';
import { useWatchFriendListQuery } from '../../store/friends/friendsApi';
import { useUserId } from '../auth/useUserId';
import type { Resource } from '../data/resource';
import { useLiveRead } from '../data/useLiveRead';

/** Follows the signed-in user's friends, ordered by name. */
export function useFriends(): Resource<Friend[]> {
  const resource = useLiveRead<FriendList | null>(
    useWatchFriendListQuery(useUserId() ?? skipToken),
  );
  const friends = useMemo(() => {
    if (resource.data === undefined) {
      return undefined;
    }
    const sortableFriends = (resource.data?.friends ?? []).map(friend => ({
      ...friend,
      sortKey: normalizeSearchText(friend.displayName),
    }));
    return sortBy(sortableFriends, ['sortKey']);
  }, [resource.data]);
  return { ...resource, data: friends };
}
