import {
  collection,
  limit,
  orderBy,
  query,
  where,
  type Unsubscribe,
} from 'firebase/firestore';
import type { User } from '../../domain/auth/types';
import {
  buildNewPost,
  resolveAuthorship,
  type PostContent,
} from '../../domain/threads/newPost';
import type { SetPostWaitingRequest } from '../../domain/threads/schemas';
import type { PostingPause, ThreadPost } from '../../domain/threads/types';
import type { Venue } from '../../domain/venues/types';
import { AppError } from '../utils/errors';
import { callFunction } from './callFunction';
import type { FirebaseClient } from './firebaseClient';
import {
  listenToDocument,
  listenToQuery,
  type LiveObserver,
} from './listeners';
import { fetchDocument } from './reads';
import { queryVisiblePosts } from './threadPages';
import type { WritePreparer } from './writes';

const MAX_OWN_HIDDEN_POST_COUNT = 5;
const MAX_WAITING_POST_COUNT = 99;

/** A name or an ownership can change while a post waits in the queue, and the rules check both. */
export const threadPostWritePreparer: WritePreparer = {
  collection: 'threadPosts',
  async fetchFields(client, { operation, userId, fields }) {
    if (operation !== 'set') {
      return {};
    }
    const { venueId, parentId, body } = fields as PostContent;
    const [user, venue] = await Promise.all([
      fetchDocument<User>(client, `users/${userId}`),
      fetchDocument<Venue>(client, `venues/${venueId}`),
    ]);
    if (!user || !venue) {
      throw new AppError('forbidden');
    }
    return buildNewPost(
      { venueId, parentId, body },
      resolveAuthorship(user, venue),
    );
  },
};

export function listenToOwnHiddenPosts(
  client: FirebaseClient,
  { venueId, userId }: { venueId: string; userId: string },
  observer: LiveObserver<ThreadPost[]>,
): Unsubscribe {
  return listenToQuery(
    query(
      collection(client.firestore, 'threadPosts'),
      where('venueId', '==', venueId),
      where('status', '==', 'hidden'),
      where('authorId', '==', userId),
      where('isDeleted', '==', false),
      orderBy('updatedAt', 'desc'),
      limit(MAX_OWN_HIDDEN_POST_COUNT),
    ),
    observer,
  );
}

export function listenToPostingPause(
  client: FirebaseClient,
  userId: string,
  observer: LiveObserver<PostingPause | null>,
): Unsubscribe {
  return listenToDocument(client, `postingPauses/${userId}`, observer);
}

export function listenToWaitingPosts(
  client: FirebaseClient,
  venueIds: string[],
  observer: LiveObserver<ThreadPost[]>,
): Unsubscribe {
  return listenToQuery(
    queryVisiblePosts(
      client,
      where('venueId', 'in', venueIds),
      where('answerStatus', '==', 'waiting'),
      orderBy('createdAt', 'desc'),
      limit(MAX_WAITING_POST_COUNT),
    ),
    observer,
  );
}

export function setPostWaiting(
  client: FirebaseClient,
  request: SetPostWaitingRequest,
): Promise<void> {
  return callFunction(client, 'setPostWaiting', request);
}
