import { skipToken } from '@reduxjs/toolkit/query';
import { useMemo } from 'react';
import type { Friend } from '../../../domain/friends/types';
import { sortByText } from '../../../domain/shared/sortByText';
import { useWatchFriendListQuery } from '../../store/friends/friendsApi';
import { useUserId } from '../auth/useUserId';
import type { Resource } from '../data/resource';
import { useLiveRead } from '../data/useLiveRead';
import { useBlockedUsers } from '../threads/useBlockedUsers';

/** Follows the signed-in user's friends, ordered by name. A queued block hides a friend at once. */
export function useFriends(): Resource<Friend[]> {
  const resource = useLiveRead(
    useWatchFriendListQuery(useUserId() ?? skipToken),
  );
  const { blockedUserIds } = useBlockedUsers();
  const friends = useMemo(() => {
    if (resource.data === undefined) {
      return undefined;
    }
    const unblockedFriends = (resource.data?.friends ?? []).filter(
      friend => !blockedUserIds.has(friend.userId),
    );
    return sortByText(unblockedFriends, friend => friend.displayName);
  }, [resource.data, blockedUserIds]);
  return { ...resource, data: friends };
}
