import type { Query } from 'firebase-admin/firestore';
import { firestore } from '../shared/admin';

/** The user's own documents, by the field that holds their id. They are exported and deleted. */
export const OWNED_COLLECTIONS = {
  tasteProfiles: 'userId',
  beanRatings: 'userId',
  personalBeans: 'userId',
  wanted: 'userId',
  brewEntries: 'userId',
  dialIns: 'userId',
  recipes: 'authorId',
  visits: 'userId',
  stamps: 'userId',
  milesEvents: 'userId',
  badges: 'userId',
  eventInterests: 'userId',
  venueEdits: 'userId',
  ownerClaims: 'userId',
  wantLocations: 'userId',
  notifications: 'userId',
  blocks: 'userId',
  reports: 'userId',
  postingPauses: 'userId',
};

/** Other documents that hold the user's id, as `[collection, field]`. They are only deleted. */
export const DEPENDENT_COLLECTIONS: [string, string][] = [
  ['passkeys', 'userId'],
  ['passkeyChallenges', 'userId'],
  ['media', 'userId'],
  ['wantSubscriptions', 'userId'],
  ['brewDates', 'userId'],
  ['milesCounters', 'userId'],
  ['visitedVenues', 'userId'],
  ['checkInReceipts', 'userId'],
  ['blocks', 'blockedUserId'],
  ['notifications', 'authorId'],
];

export function queryByField(
  collection: string,
  field: string,
  userId: string,
): Query {
  return firestore.collection(collection).where(field, '==', userId);
}
