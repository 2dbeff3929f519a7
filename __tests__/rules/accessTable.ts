import {
  serverTimestamp,
  where,
  type QueryConstraint,
} from 'firebase/firestore';

export const ACTOR_NAMES = [
  'guest',
  'otherUser',
  'documentOwner',
  'venueOwner',
  'otherVenueOwner',
  'curator',
] as const;
export type ActorName = (typeof ACTOR_NAMES)[number];
export type Operation = 'get' | 'list' | 'create' | 'update' | 'delete';

/** The ids of `documentOwner` and of the venue of `venueOwner`. */
interface OwnerIds {
  userId: string;
  venueId: string;
}

export interface AccessRow {
  /** Who may run each operation. Nobody may run an absent one. */
  allowed: Partial<Record<Operation, readonly ActorName[]>>;
  /** Overrides fields of the stored document. */
  buildStoredFields?(ids: OwnerIds): object;
  /** The filter of `list`. The default selects the documents with the owner's `userId`. */
  buildFilter?(ids: OwnerIds): QueryConstraint;
  /** The fields that a valid update sends besides the write metadata. */
  changes?: object;
}

const OWNER = ['documentOwner'] as const;
const VENUE_OWNER = ['venueOwner'] as const;
const CURATOR = ['curator'] as const;
const OWNER_AND_CURATOR = [...OWNER, ...CURATOR];

function allowRead(actorNames: readonly ActorName[]) {
  return { get: actorNames, list: actorNames };
}

function filterByAuthor({ userId }: OwnerIds): QueryConstraint {
  return where('authorId', '==', userId);
}

const PUBLIC_READ = allowRead(ACTOR_NAMES);
const OWNER_READ = allowRead(OWNER);
const OWNER_WRITE = { create: OWNER, update: OWNER };
const PRIVATE = { ...OWNER_READ, ...OWNER_WRITE };
const VENUE_CONTENT = {
  ...PUBLIC_READ,
  create: VENUE_OWNER,
  update: VENUE_OWNER,
};
const SERVER_ONLY = { allowed: {} };
const NEW_CREATED_AT = { createdAt: serverTimestamp() };

/** A key is a collection, followed by the document's state where that changes the access. */
export const ACCESS_TABLE: Record<string, AccessRow> = {
  // Accounts
  users: {
    allowed: { get: OWNER, update: OWNER },
    changes: { language: 'pl' },
  },
  accountDeletions: SERVER_ONLY,
  passkeys: SERVER_ONLY,
  passkeyChallenges: SERVER_ONLY,
  signInCodes: SERVER_ONLY,
  rateLimits: SERVER_ONLY,

  // Venues and events
  'venues vetted': {
    allowed: { ...PUBLIC_READ, update: VENUE_OWNER },
    buildFilter: () => where('status', '==', 'vetted'),
    changes: { name: 'Renamed' },
  },
  'venues submitted': {
    allowed: {
      get: [...OWNER, ...VENUE_OWNER, ...CURATOR],
      list: OWNER_AND_CURATOR,
      update: VENUE_OWNER,
    },
    buildStoredFields: () => ({ status: 'submitted' }),
  },
  venueAreas: { allowed: PUBLIC_READ },
  venueCities: { allowed: PUBLIC_READ },
  talliedVenues: SERVER_ONLY,
  barItems: { allowed: { ...VENUE_CONTENT, delete: VENUE_OWNER } },
  venueEdits: { allowed: { ...allowRead(OWNER_AND_CURATOR), create: OWNER } },
  events: { allowed: VENUE_CONTENT, changes: { status: 'cancelled' } },
  eventAreas: { allowed: PUBLIC_READ },
  eventInterests: {
    allowed: { ...PRIVATE, delete: OWNER },
    changes: NEW_CREATED_AT,
  },

  // Venue ownership
  ownerClaims: {
    allowed: { get: OWNER_AND_CURATOR, list: CURATOR, ...OWNER_WRITE },
    buildStoredFields: () => ({ status: 'rejected' }),
    changes: { ...NEW_CREATED_AT, status: 'pending' },
  },
  venueSecrets: {
    allowed: { get: VENUE_OWNER },
    buildStoredFields: ({ venueId }) => ({ id: venueId }),
  },
  venueDays: SERVER_ONLY,
  countedActivities: SERVER_ONLY,

  // Beans and matching
  beans: { allowed: VENUE_CONTENT },
  personalBeans: { allowed: PRIVATE },
  tasteProfiles: { allowed: PRIVATE },
  beanRatings: { allowed: PRIVATE, changes: NEW_CREATED_AT },
  wanted: { allowed: PRIVATE, changes: NEW_CREATED_AT },
  wantLocations: { allowed: { get: OWNER, ...OWNER_WRITE, delete: OWNER } },
  wantSubscriptions: SERVER_ONLY,

  // Journal, recipes and dial-in
  brewEntries: { allowed: PRIVATE },
  brewDates: SERVER_ONLY,
  'recipes public': {
    allowed: { ...PUBLIC_READ, ...OWNER_WRITE, delete: OWNER },
    buildFilter: () => where('visibility', '==', 'public'),
  },
  'recipes private': {
    allowed: { ...PRIVATE, delete: OWNER },
    buildStoredFields: () => ({ visibility: 'private' }),
    buildFilter: filterByAuthor,
  },
  'recipes friends': {
    allowed: { ...PRIVATE, delete: OWNER },
    buildStoredFields: () => ({ visibility: 'friends' }),
    buildFilter: filterByAuthor,
  },
  'recipes hidden': {
    allowed: { ...OWNER_READ, create: OWNER, delete: OWNER },
    buildStoredFields: () => ({
      visibility: 'private',
      visibilityBeforeHiding: 'public',
    }),
    buildFilter: filterByAuthor,
    changes: { visibility: 'public' },
  },
  dialIns: { allowed: { ...PRIVATE, delete: OWNER } },

  // Friends
  friendLists: { allowed: { get: OWNER } },
  friendships: {
    allowed: OWNER_READ,
    buildStoredFields: ({ userId }) => ({ userA: 'friend', userB: userId }),
    buildFilter: ({ userId }) => where('userB', '==', userId),
  },
  friendScans: {
    allowed: OWNER_READ,
    buildStoredFields: ({ userId }) => ({ userIds: ['friend', userId] }),
    buildFilter: ({ userId }) => where('userIds', 'array-contains', userId),
  },
  friendCodes: SERVER_ONLY,
  friendQrTokens: SERVER_ONLY,

  // Check-in and passport
  visits: { allowed: OWNER_READ },
  stamps: { allowed: OWNER_READ },
  milesEvents: { allowed: OWNER_READ },
  badges: { allowed: OWNER_READ },
  cityStamps: { allowed: PUBLIC_READ },
  'venueReviews visible': {
    allowed: PUBLIC_READ,
    buildStoredFields: () => ({ status: 'visible' }),
    buildFilter: () => where('status', '==', 'visible'),
  },
  'venueReviews hidden': {
    allowed: {},
    buildStoredFields: () => ({ status: 'hidden' }),
    buildFilter: filterByAuthor,
  },
  visitedVenues: SERVER_ONLY,
  checkInReceipts: SERVER_ONLY,
  milesCounters: SERVER_ONLY,

  // Threads, moderation and notifications
  'threadPosts visible': {
    allowed: { ...PUBLIC_READ, ...OWNER_WRITE },
    buildFilter: () => where('status', '==', 'visible'),
    changes: { body: 'Which oat milk?', isEdited: true },
  },
  'threadPosts hidden': {
    allowed: { ...allowRead(OWNER_AND_CURATOR), ...OWNER_WRITE },
    buildStoredFields: () => ({ status: 'hidden' }),
    buildFilter: filterByAuthor,
    changes: { body: '', isDeleted: true },
  },
  threadModeration: { allowed: { get: ACTOR_NAMES } },
  postingPauses: {
    allowed: { get: OWNER },
    buildStoredFields: () => ({ endsAt: 0 }),
  },
  blocks: { allowed: { ...PRIVATE, delete: OWNER } },
  reports: {
    allowed: { get: OWNER_AND_CURATOR, list: CURATOR, ...OWNER_WRITE },
    changes: NEW_CREATED_AT,
  },
  moderationCases: { allowed: allowRead(CURATOR) },
  notifications: {
    allowed: { ...OWNER_READ, update: OWNER },
    changes: { isRead: true },
  },

  // Glossary and media
  glossary: { allowed: PUBLIC_READ },
  media: { allowed: { delete: OWNER } },
};
