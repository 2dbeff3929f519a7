import type { Transaction } from 'firebase-admin/firestore';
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

async function listRecipientIds(
  post: ThreadPost,
  venue: Venue,
): Promise<string[]> {
  if (post.parentId === null) {
    return venue.ownerIds;
  }
  const parent = await findDocument<ThreadPost>(`threadPosts/${post.parentId}`);
  return parent?.authorId && !parent.isDeleted ? [parent.authorId] : [];
}

async function notifyRecipient(
  userId: string,
  postId: string,
  venue: Venue,
): Promise<void> {
  await firestore.runTransaction(async transaction => {
    const post = await findPublishedPost(postId, transaction);
    if (
      !post?.authorId ||
      !post.authorName ||
      !(await findLiveUser(post.authorId, transaction))
    ) {
      return;
    }
    await createNotification(transaction, {
      userId,
      eventKey: postId,
      content: {
        kind: post.parentId === null ? 'threadPost' : 'threadReply',
        venueId: venue.id,
        venueName: venue.name,
        postId,
        authorId: post.authorId,
        authorName: post.authorName,
        isOwner: post.isOwner,
        excerpt: createExcerpt(post.body),
      },
    });
  });
}

/** Notifies the parent's author of a reply, or the venue's owners of a top-level post. */
export async function notifyOfNewPost(
  post: ThreadPost,
  venue: Venue,
): Promise<void> {
  const recipientIds = await listRecipientIds(post, venue);
  await Promise.all(
    recipientIds
      .filter(userId => userId !== post.authorId)
      .map(userId => notifyRecipient(userId, post.id, venue)),
  );
}

/** Keeps edited, deleted and hidden text out of the notifications that quote a post. */
export async function updatePostNotifications(postId: string): Promise<void> {
  await firestore.runTransaction(async transaction => {
    const post = await findPublishedPost(postId, transaction);
    const { docs } = await transaction.get(
      firestore.collection('notifications').where('postId', '==', postId),
    );
    for (const { ref } of docs) {
      if (post) {
        transaction.update(ref, { excerpt: createExcerpt(post.body) });
      } else {
        transaction.delete(ref);
      }
    }
  });
}
