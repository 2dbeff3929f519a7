import { skipToken } from '@reduxjs/toolkit/query';
import { sortBy } from 'es-toolkit';
import { useMemo } from 'react';
import type { Friend, FriendList } from '../../../domain/friends/types';
import { normalizeSearchText } from '../../../domain/shared/normalizeSearchText';
import { useWatchFriendListQuery } from '../../store/friends/friendsApi';
import { useUserId } from '../auth/useUserId';
import type { Resource } from '../data/resource';
import { useLiveRead } from '../data/useLiveRead';
import { useBlockedUsers } from '../threads/useBlockedUsers';

/** Follows the signed-in user's friends, ordered by name. A queued block hides a friend at once. */
export function useFriends(): Resource<Friend[]> {
  const resource = useLiveRead<FriendList | null>(
    useWatchFriendListQuery(useUserId() ?? skipToken),
  );
  const { blockedUserIds } = useBlockedUsers();
  const friends = useMemo(() => {
    if (resource.data === undefined) {
      return undefined;
    }
    const sortableFriends = (resource.data?.friends ?? [])
      .filter(friend => !blockedUserIds.has(friend.userId))
      .map(friend => ({
        ...friend,
        sortKey: normalizeSearchText(friend.displayName),
      }));
    return sortBy(sortableFriends, ['sortKey']);
  }, [resource.data, blockedUserIds]);
  return { ...resource, data: friends };
}
