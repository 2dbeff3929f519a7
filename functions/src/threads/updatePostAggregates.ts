import { isEqual } from 'es-toolkit';
import { FieldValue } from 'firebase-admin/firestore';
import { computePostAggregates } from '../../../domain/threads/computePostAggregates';
import type { ThreadPost } from '../../../domain/threads/types';
import { firestore } from '../shared/admin';
import { findDocument } from '../shared/documents';

/** Recounts the replies of a top-level post and moves the venue's `postCount` by the difference. */
export async function updatePostAggregates(postId: string): Promise<void> {
  await firestore.runTransaction(async transaction => {
    const post = await findDocument<ThreadPost>(
      `threadPosts/${postId}`,
      transaction,
    );
    if (!post) {
      return;
    }
    const replies = firestore
      .collection('threadPosts')
      .where('parentId', '==', postId)
      .where('status', '==', 'visible')
      .where('isDeleted', '==', false);
    const [allReplies, ownerReplies] = await Promise.all([
      transaction.get(replies.count()),
      transaction.get(replies.where('isOwner', '==', true).count()),
    ]);
    const aggregates = computePostAggregates(post, {
      replyCount: allReplies.data().count,
      ownerReplyCount: ownerReplies.data().count,
    });
    if (isEqual(post, { ...post, ...aggregates })) {
      return;
    }
    transaction.update(firestore.doc(`threadPosts/${postId}`), {
      ...aggregates,
      updatedAt: FieldValue.serverTimestamp(),
    });
    transaction.update(firestore.doc(`venues/${post.venueId}`), {
      postCount: FieldValue.increment(
        aggregates.countedPostCount - post.countedPostCount,
      ),
    });
  });
}
