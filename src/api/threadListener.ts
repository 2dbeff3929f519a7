import {
  documentId,
  limit,
  orderBy,
  startAfter,
  where,
  type QuerySnapshot,
  type Unsubscribe,
} from 'firebase/firestore';
import { mergePosts, type PostPage } from '../../domain/threads/loadedThread';
import type { ThreadModeration, ThreadPost } from '../../domain/threads/types';
import { computeBackoffMs } from '../utils/computeBackoffMs';
import { getErrorReason } from '../utils/errors';
import type { FirebaseClient } from './firebaseClient';
import {
  listenToDocument,
  listenToQuery,
  type LiveObserver,
} from './listeners';
import { decodeSnapshot } from './reads';
import {
  fetchThreadPage,
  queryVisiblePosts,
  type ThreadRequest,
} from './threadPages';

const CHANGE_WINDOW_SIZE = 50;
/** One committed post, after the one write that the queue may have in flight. */
const LAST_CHANGE_LIMIT = 2;

/** The newest page, and every post that was created or changed since it was read. */
export interface LiveThread extends PostPage, ThreadModeration {
  /** Identifies the first page. Older pages that were read under another value do not join it. */
  openedAt: number;
}

/** The write queue shows unacknowledged writes; in a snapshot they have only the phone's time. */
function decodeCommittedPosts(snapshot: QuerySnapshot): ThreadPost[] {
  return snapshot.docs
    .filter(document => !document.metadata.hasPendingWrites)
    .flatMap(document => decodeSnapshot<ThreadPost>(document) ?? []);
}

/** Delivers the visible posts that change after `lastChangedPost`. A full window starts the next one. */
function listenToPostChanges(
  client: FirebaseClient,
  venueId: string,
  lastChangedPost: ThreadPost | undefined,
  observer: LiveObserver<ThreadPost[]>,
): Unsubscribe {
  const changesQuery = queryVisiblePosts(
    client,
    where('venueId', '==', venueId),
    orderBy('updatedAt'),
    orderBy(documentId()),
    ...(lastChangedPost
      ? [startAfter(new Date(lastChangedPost.updatedAt), lastChangedPost.id)]
      : []),
    limit(CHANGE_WINDOW_SIZE),
  );
  function handleChanges(posts: ThreadPost[]): void {
    if (posts.length === CHANGE_WINDOW_SIZE) {
      unsubscribe();
      unsubscribe = listenToPostChanges(
        client,
        venueId,
        posts.at(-1),
        observer,
      );
    }
    observer.onValue(posts);
  }
  let unsubscribe = listenToQuery(
    changesQuery,
    { ...observer, onValue: handleChanges },
    decodeCommittedPosts,
  );
  return () => unsubscribe();
}

/** Keeps `firstPage` current. Readers cannot see a post become hidden, so a second listener lists those ids. */
function listenFromPage(
  client: FirebaseClient,
  venueId: string,
  {
    firstPage,
    lastChangedPost,
  }: { firstPage: PostPage; lastChangedPost?: ThreadPost },
  observer: LiveObserver<LiveThread>,
): Unsubscribe {
  let thread: LiveThread = {
    ...firstPage,
    hiddenPostIds: [],
    openedAt: Date.now(),
  };
  const interruptedListeners = new Set<string>();

  function createObserver<Value>(
    listenerName: string,
    getChanges: (value: Value) => Partial<LiveThread>,
  ): LiveObserver<Value> {
    return {
      onValue(value) {
        thread = { ...thread, ...getChanges(value) };
        interruptedListeners.delete(listenerName);
        if (interruptedListeners.size === 0) {
          observer.onValue(thread);
        }
      },
      onInterruption(reason) {
        interruptedListeners.add(listenerName);
        observer.onInterruption(reason);
      },
    };
  }

  observer.onValue(thread);
  const unsubscribeFromChanges = listenToPostChanges(
    client,
    venueId,
    lastChangedPost,
    createObserver('changes', posts => ({
      posts: mergePosts(thread.posts, posts),
    })),
  );
  const unsubscribeFromModeration = listenToDocument<ThreadModeration>(
    client,
    `threadModeration/${venueId}`,
    createObserver('moderation', moderation => ({
      hiddenPostIds: moderation?.hiddenPostIds ?? [],
    })),
  );
  return () => {
    unsubscribeFromChanges();
    unsubscribeFromModeration();
  };
}

/**
 * Notes the thread's last change, reads the newest page, and then listens from that change on.
 * In this order no write can fall between the page and the listener.
 */
export function listenToThread(
  client: FirebaseClient,
  request: ThreadRequest,
  observer: LiveObserver<LiveThread>,
): Unsubscribe {
  const lastChangeQuery = queryVisiblePosts(
    client,
    where('venueId', '==', request.venueId),
    orderBy('updatedAt', 'desc'),
    limit(LAST_CHANGE_LIMIT),
  );
  let isStopped = false;
  let retryCount = 0;
  let stopCurrentStep = listenToLastChange();

  // A listener, unlike a fetch, waits for the connection.
  function listenToLastChange(): Unsubscribe {
    return listenToQuery(
      lastChangeQuery,
      { ...observer, onValue: readFirstPage },
      decodeCommittedPosts,
    );
  }

  function scheduleRetry(error: unknown): Unsubscribe {
    const timer = setTimeout(() => {
      stopCurrentStep = listenToLastChange();
    }, computeBackoffMs(retryCount));
    retryCount += 1;
    observer.onInterruption(getErrorReason(error));
    return () => clearTimeout(timer);
  }

  async function readFirstPage([lastChangedPost]: ThreadPost[]): Promise<void> {
    stopCurrentStep();
    try {
      const firstPage = await fetchThreadPage(client, request);
      if (!isStopped) {
        stopCurrentStep = listenFromPage(
          client,
          request.venueId,
          { firstPage, lastChangedPost },
          observer,
        );
      }
    } catch (error) {
      if (!isStopped) {
        stopCurrentStep = scheduleRetry(error);
      }
    }
  }

  return () => {
    isStopped = true;
    stopCurrentStep();
  };
}
