import type { Transaction } from 'firebase-admin/firestore';
import type { User } from '../../../domain/auth/types';
import {
  getPairId,
  MAX_FRIEND_COUNT,
  type Friend,
  type Friendship,
} from '../../../domain/friends/types';
import { encodeDocument } from '../../../domain/shared/documentTimes';
import { getBlockId } from '../../../domain/threads/documentIds';
import { firestore } from '../shared/admin';
import { createRefusal } from '../shared/createRefusal';
import { findDocument } from '../shared/documents';
import { findLiveUser } from '../shared/findLiveUser';
import { listFriends, writeFriends } from './friendLists';

interface PairMember {
  user: User;
  friends: Friend[];
}

interface UserPair {
  caller: PairMember;
  other: PairMember;
  areFriends: boolean;
}

export async function hasBlocked(
  transaction: Transaction,
  userId: string,
  blockedUserId: string,
): Promise<boolean> {
  const path = `blocks/${getBlockId(userId, blockedUserId)}`;
  return (await findDocument(path, transaction)) !== undefined;
}

async function readMember(
  transaction: Transaction,
  userId: string,
  otherUserId: string,
): Promise<PairMember> {
  const [user, friends, isBlocking] = await Promise.all([
    findLiveUser(userId, transaction),
    listFriends(userId, transaction),
    hasBlocked(transaction, userId, otherUserId),
  ]);
  // One reason covers both causes, so the refusal does not reveal a block.
  if (!user || isBlocking) {
    throw createRefusal(
      'failed-precondition',
      'friendUnavailable',
      'the users cannot become friends',
    );
  }
  return { user, friends };
}

/** Reads both users and their friends. Refuses when either is deleted or has blocked the other. */
export async function readEligiblePair(
  transaction: Transaction,
  callerId: string,
  otherUserId: string,
): Promise<UserPair> {
  const caller = await readMember(transaction, callerId, otherUserId);
  const other = await readMember(transaction, otherUserId, callerId);
  return {
    caller,
    other,
    areFriends: caller.friends.some(friend => friend.userId === otherUserId),
  };
}

export function createFriendship(
  transaction: Transaction,
  { caller, other }: UserPair,
): void {
  if (
    Math.max(caller.friends.length, other.friends.length) >= MAX_FRIEND_COUNT
  ) {
    throw createRefusal(
      'resource-exhausted',
      'friendLimit',
      `a user already has ${MAX_FRIEND_COUNT} friends`,
    );
  }
  const createdAt = Date.now();
  const appendFriend = (member: PairMember, { id, displayName }: User) =>
    writeFriends(transaction, member.user.id, [
      ...member.friends,
      { userId: id, displayName, createdAt },
    ]);
  const [memberA, memberB] =
    caller.user.id < other.user.id ? [caller, other] : [other, caller];
  const friendship: Friendship = {
    userA: memberA.user.id,
    userB: memberB.user.id,
    createdAt,
  };
  const pairId = getPairId(friendship.userA, friendship.userB);

  appendFriend(caller, other.user);
  appendFriend(other, caller.user);
  transaction.set(
    firestore.doc(`friendships/${pairId}`),
    encodeDocument(friendship),
  );
  transaction.delete(firestore.doc(`friendScans/${pairId}`));
}

/** Removes the friendship or pending scan between two users, if there is one. */
export async function endFriendship(
  transaction: Transaction,
  firstUserId: string,
  secondUserId: string,
): Promise<void> {
  const [firstFriends, secondFriends] = await Promise.all([
    listFriends(firstUserId, transaction),
    listFriends(secondUserId, transaction),
  ]);
  const pairId = getPairId(firstUserId, secondUserId);

  writeFriends(
    transaction,
    firstUserId,
    firstFriends.filter(friend => friend.userId !== secondUserId),
  );
  writeFriends(
    transaction,
    secondUserId,
    secondFriends.filter(friend => friend.userId !== firstUserId),
  );
  transaction.delete(firestore.doc(`friendships/${pairId}`));
  transaction.delete(firestore.doc(`friendScans/${pairId}`));
}
