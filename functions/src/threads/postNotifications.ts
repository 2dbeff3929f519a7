import type { Transaction } from 'firebase-admin/firestore';
import { listPostNotificationRequests } from '../../../domain/notifications/buildNotification';
import { createExcerpt } from '../../../domain/notifications/createExcerpt';
import type { ThreadPost } from '../../../domain/threads/types';
import type { Venue } from '../../../domain/venues/types';
import { createNotification } from '../notifications/createNotification';
import { firestore } from '../shared/admin';
import { findDocument } from '../shared/documents';
import { findLiveUser } from '../shared/findLiveUser';

/** Reads the post again, because its edit, deletion or hiding may be delivered before its creation. */
async function findPublishedPost(
  postId: string,
  transaction: Transaction,
): Promise<ThreadPost | undefined> {
  const post = await findDocument<ThreadPost>(
    `threadPosts/${postId}`,
    transaction,
  );
  return post?.status === 'visible' && !post.isDeleted ? post : undefined;
}

export async function notifyOfNewPost(
  post: ThreadPost,
  venue: Venue,
): Promise<void> {
  const parent =
    post.parentId === null
      ? undefined
      : await findDocument<ThreadPost>(`threadPosts/${post.parentId}`);
  for (const { userId } of listPostNotificationRequests(post, parent, venue)) {
    await firestore.runTransaction(async transaction => {
      const currentPost = await findPublishedPost(post.id, transaction);
      if (
        !currentPost?.authorId ||
        !(await findLiveUser(currentPost.authorId, transaction))
      ) {
        return;
      }
      const request = listPostNotificationRequests(
        currentPost,
        parent,
        venue,
      ).find(candidate => candidate.userId === userId);
      if (request) {
        await createNotification(transaction, request);
      }
    });
  }
}

/** Keeps edited, deleted and hidden text out of the notifications that quote a post. */
export async function updatePostNotifications(postId: string): Promise<void> {
  await firestore.runTransaction(async transaction => {
    const post = await findPublishedPost(postId, transaction);
    const { docs } = await transaction.get(
      firestore.collection('notifications').where('postId', '==', postId),
    );
    for (const notification of docs) {
      if (post) {
        transaction.update(notification.ref, {
          excerpt: createExcerpt(post.body),
        });
      } else {
        // A tombstone matches no query, and a queued write that marks it read still succeeds.
        const { userId, expiresAt } = notification.data();
        transaction.set(notification.ref, {
          userId,
          expiresAt,
          isTombstone: true,
        });
      }
    }
  });
}
