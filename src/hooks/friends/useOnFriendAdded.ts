import { differenceBy } from 'es-toolkit';
import { useEffect, useEffectEvent, useRef } from 'react';
import type { Friend } from '../../../domain/friends/types';
import { useFriends } from './useFriends';

/** Calls `onAdded` when the friend list gains a friend, whichever of the two users caused it. */
export function useOnFriendAdded(onAdded: (friend: Friend) => void): void {
  const friends = useFriends().data;
  const previousFriendsRef = useRef(friends);
  const handleAdded = useEffectEvent(onAdded);

  useEffect(() => {
    const previousFriends = previousFriendsRef.current;
    previousFriendsRef.current = friends;
    if (!friends || !previousFriends) {
      return;
    }
    const [newFriend] = differenceBy(
      friends,
      previousFriends,
      friend => friend.userId,
    );
    if (newFriend) {
      handleAdded(newFriend);
    }
  }, [friends]);
}
