import type { Transaction } from 'firebase-admin/firestore';
import type { Friend, FriendList } from '../../../domain/friends/types';
import { encodeDocument } from '../../../domain/shared/documentTimes';
import { firestore } from '../shared/admin';
import { findDocument } from '../shared/documents';

export async function listFriends(
  userId: string,
  transaction?: Transaction,
): Promise<Friend[]> {
  const friendList = await findDocument<FriendList>(
    `friendLists/${userId}`,
    transaction,
  );
  return friendList?.friends ?? [];
}

/** An empty list is stored as no document, so a removal never recreates a deleted user's list. */
export function writeFriends(
  transaction: Transaction,
  userId: string,
  friends: Friend[],
): void {
  const reference = firestore.doc(`friendLists/${userId}`);
  if (friends.length === 0) {
    transaction.delete(reference);
    return;
  }
  const friendList: FriendList = {
    userId,
    friends,
    friendIds: friends.map(friend => friend.userId),
  };
  transaction.set(reference, encodeDocument(friendList));
}
