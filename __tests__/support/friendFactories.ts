import type { User } from '../../domain/auth/types';
import {
  createFriendship,
  readEligiblePair,
} from '../../functions/src/friends/friendships';
import { listFriends } from '../../functions/src/friends/friendLists';
import { firestore } from '../../functions/src/shared/admin';

export function storeFriendship(
  firstUser: User,
  secondUser: User,
): Promise<void> {
  return firestore.runTransaction(async transaction =>
    createFriendship(
      transaction,
      await readEligiblePair(transaction, firstUser.id, secondUser.id),
    ),
  );
}

export async function listFriendIds(user: User): Promise<string[]> {
  const friends = await listFriends(user.id);
  return friends.map(friend => friend.userId);
}
