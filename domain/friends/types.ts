export const MAX_FRIEND_COUNT = 500;

export interface Friend {
  userId: string;
  displayName: string;
  createdAt: number;
}

/** `friendLists/{userId}`: one read serves the People screen and the recipe rules. */
export interface FriendList {
  userId: string;
  /** The ids of `friends`, in a form that rules and queries can test. */
  friendIds: string[];
  friends: Friend[];
}

/** `friendships/{pairId}`; `userA` sorts before `userB`. */
export interface Friendship {
  userA: string;
  userB: string;
  createdAt: number;
}

/** `friendScans/{pairId}`: one user has scanned the other's QR code and awaits the reverse scan. */
export interface FriendScan {
  id: string;
  userIds: string[];
  scannerId: string;
  scannerName: string;
  scannedId: string;
  scannedName: string;
  expiresAt: number;
}

/** `friendCodes/{code}` */
export interface StoredFriendCode {
  userId: string;
  isUsed: boolean;
  expiresAt: number;
  /** The TTL field. It is later than `expiresAt`, to distinguish an expired code from an unknown one. */
  purgeAt: number;
}

export interface FriendCode {
  code: string;
  /** A duration, so the countdown does not depend on the phone's clock being correct. */
  validForMs: number;
}

export interface AddFriendResult {
  status: 'added' | 'waiting' | 'alreadyFriends';
  displayName: string;
}

/** Returns the same id for either order of the two users. */
export function getPairId(firstUserId: string, secondUserId: string): string {
  return [firstUserId, secondUserId].sort().join('_');
}
