import { encodeDocument } from '../../../domain/shared/documentTimes';
import {
  RATE_LIMIT_PAUSE_MS,
  RATE_LIMIT_POST_COUNT,
  RATE_LIMIT_WINDOW_MS,
} from '../../../domain/threads/postingLimits';
import type { PostingPause } from '../../../domain/threads/types';
import { firestore } from '../shared/admin';
import { findDocument } from '../shared/documents';
import { findLiveUser } from '../shared/findLiveUser';

/** Pauses the user's posting when the window that ends at `postedAt` is full. Owner posts do not count. */
export async function enforcePostingRate(
  userId: string,
  postedAt: number,
): Promise<void> {
  const recentPosts = await firestore
    .collection('threadPosts')
    .where('authorId', '==', userId)
    .where('isOwner', '==', false)
    .where('createdAt', '>', new Date(postedAt - RATE_LIMIT_WINDOW_MS))
    // `postedAt` is rounded down to a millisecond.
    .where('createdAt', '<', new Date(postedAt + 1))
    .count()
    .get();
  if (recentPosts.data().count < RATE_LIMIT_POST_COUNT) {
    return;
  }
  const pause: PostingPause = {
    userId,
    cause: 'rateLimit',
    endsAt: postedAt + RATE_LIMIT_PAUSE_MS,
  };
  await firestore.runTransaction(async transaction => {
    const user = await findLiveUser(userId, transaction);
    const currentPause = await findDocument<PostingPause>(
      `postingPauses/${userId}`,
      transaction,
    );
    if (user && pause.endsAt > (currentPause?.endsAt ?? 0)) {
      transaction.set(
        firestore.doc(`postingPauses/${userId}`),
        encodeDocument(pause),
      );
    }
  });
}
