import {
  collection,
  limit,
  orderBy,
  query,
  where,
  type QueryConstraint,
} from 'firebase/firestore';
import type { User } from '../../domain/auth/types';
import type { BrewMethod } from '../../domain/brewing/brewMethods';
import type { FriendList } from '../../domain/friends/types';
import {
  STORED_AUTHOR_TYPES,
  type AuthorType,
  type Recipe,
} from '../../domain/recipes/types';
import type { Venue } from '../../domain/venues/types';
import type { FirebaseClient } from './firebaseClient';
import {
  fetchDocument,
  fetchDocuments,
  fetchInChunks,
  fetchReadableDocument,
} from './reads';
import type { WritePreparer } from './writes';

export const MAX_OWN_RECIPE_COUNT = 300;
/** Per author type, so that new community recipes never displace the other two types. */
const FEED_PAGE_SIZE = 20;
const MAX_RESULT_COUNT = 100;

export type RecipeScope =
  | { kind: 'feed'; methods: BrewMethod[] | null }
  | { kind: 'search'; term: string }
  | { kind: 'own'; userId: string }
  | { kind: 'shared'; userId: string }
  | { kind: 'venue'; venueId: string };

interface FeedCursor {
  authorType: AuthorType;
  /** Exclusive upper bound of `createdAt`; null for the first page. */
  createdBefore: number | null;
}

const IS_PUBLIC = where('visibility', '==', 'public');

function fetchNewestRecipes(
  client: FirebaseClient,
  constraints: QueryConstraint[],
  maxCount = MAX_RESULT_COUNT,
): Promise<Recipe[]> {
  return fetchDocuments(
    query(
      collection(client.firestore, 'recipes'),
      ...constraints,
      orderBy('createdAt', 'desc'),
      limit(maxCount),
    ),
  );
}

export async function fetchFeedPage(
  client: FirebaseClient,
  methods: BrewMethod[] | null,
  cursors: FeedCursor[],
): Promise<Recipe[]> {
  const results = await Promise.all(
    cursors.map(({ authorType, createdBefore }) =>
      fetchNewestRecipes(
        client,
        [
          IS_PUBLIC,
          where('authorType', '==', authorType),
          ...(methods ? [where('method', 'in', methods)] : []),
          ...(createdBefore === null
            ? []
            : [where('createdAt', '<', new Date(createdBefore))]),
        ],
        FEED_PAGE_SIZE,
      ),
    ),
  );
  return results.flat();
}

/**
 * Returns a cursor for each author type that filled its share of `page`. `createdAt` is truncated
 * to milliseconds, so the next page repeats the last millisecond instead of skipping a part of it.
 */
export function listNextCursors(page: Recipe[]): FeedCursor[] {
  return STORED_AUTHOR_TYPES.flatMap(authorType => {
    const lastRecipe = page.filter(recipe => recipe.authorType === authorType)[
      FEED_PAGE_SIZE - 1
    ];
    return lastRecipe
      ? [{ authorType, createdBefore: lastRecipe.createdAt + 1 }]
      : [];
  });
}

/** Reads the current friend list first: the rules refuse a query that names a former friend. */
async function fetchSharedRecipes(
  client: FirebaseClient,
  userId: string,
): Promise<Recipe[]> {
  const friendList = await fetchDocument<FriendList>(
    client,
    `friendLists/${userId}`,
  );
  return fetchInChunks(friendList?.friendIds ?? [], authorIds =>
    fetchNewestRecipes(client, [
      where('visibility', '==', 'friends'),
      where('authorId', 'in', authorIds),
    ]),
  );
}

export function fetchRecipes(
  client: FirebaseClient,
  scope: RecipeScope,
): Promise<Recipe[]> {
  switch (scope.kind) {
    case 'feed':
      return fetchFeedPage(
        client,
        scope.methods,
        STORED_AUTHOR_TYPES.map(authorType => ({
          authorType,
          createdBefore: null,
        })),
      );
    case 'search':
      return fetchNewestRecipes(client, [
        IS_PUBLIC,
        where('searchTerms', 'array-contains', scope.term),
      ]);
    case 'own':
      return fetchNewestRecipes(
        client,
        [where('authorId', '==', scope.userId)],
        MAX_OWN_RECIPE_COUNT,
      );
    case 'shared':
      return fetchSharedRecipes(client, scope.userId);
    case 'venue':
      return fetchNewestRecipes(client, [
        IS_PUBLIC,
        where('venueId', '==', scope.venueId),
      ]);
  }
}

/** Returns null for a recipe that is missing or hidden from the user; the rules refuse both alike. */
export function fetchRecipe(
  client: FirebaseClient,
  recipeId: string,
): Promise<Recipe | null> {
  return fetchReadableDocument(client, `recipes/${recipeId}`);
}

/** The rules require the current name, which can change while a new recipe waits in the queue. */
export const recipeWritePreparer: WritePreparer = {
  collection: 'recipes',
  async fetchFields(client, { operation, userId, fields }) {
    if (operation !== 'set') {
      return {};
    }
    const authorName = fields.venueId
      ? (await fetchDocument<Venue>(client, `venues/${fields.venueId}`))?.name
      : (await fetchDocument<User>(client, `users/${userId}`))?.displayName;
    return { authorName: authorName ?? fields.authorName };
  },
};
