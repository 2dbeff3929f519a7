import { millisecondsInWeek } from 'date-fns/constants';
import {
  getPairId,
  type Friend,
  type FriendScan,
} from '../../domain/friends/types';
import { DISPLAY_NAMES, type SeedUserId } from './displayNames';
import type { SeedContext } from './seedContext';

const DRINKER_ID = 'regular-drinker';
const FRIEND_IDS = ['jana', 'piotr', 'tomas', 'ines'] as const;

function buildFriendList(userId: string, friends: Friend[]) {
  return {
    id: userId,
    userId,
    friends,
    friendIds: friends.map(friend => friend.userId),
  };
}

function buildFriend(userId: SeedUserId, createdAt: number): Friend {
  return { userId, displayName: DISPLAY_NAMES[userId], createdAt };
}

function buildScan(
  scannerId: SeedUserId,
  scannedId: SeedUserId,
  now: number,
): FriendScan {
  return {
    id: getPairId(scannerId, scannedId),
    userIds: [scannerId, scannedId],
    scannerId,
    scannerName: DISPLAY_NAMES[scannerId],
    scannedId,
    scannedName: DISPLAY_NAMES[scannedId],
    expiresAt: now + millisecondsInWeek,
  };
}

export async function seedFriends({
  now,
  writeDocuments,
}: SeedContext): Promise<void> {
  const friends = FRIEND_IDS.map((userId, index) =>
    buildFriend(userId, now - (index + 1) * 3 * millisecondsInWeek),
  );

  await writeDocuments('friendLists', [
    buildFriendList(DRINKER_ID, friends),
    ...friends.map(({ userId, createdAt }) =>
      buildFriendList(userId, [buildFriend(DRINKER_ID, createdAt)]),
    ),
  ]);
  await writeDocuments(
    'friendships',
    friends.map(({ userId, createdAt }) => {
      const [userA, userB] = [DRINKER_ID, userId].sort();
      return { id: getPairId(DRINKER_ID, userId), userA, userB, createdAt };
    }),
  );
  await writeDocuments('friendScans', [
    buildScan('lena', DRINKER_ID, now),
    buildScan(DRINKER_ID, 'felix', now),
  ]);
}
