import type { ThreadPost } from '../../../domain/threads/types';
import type { Venue } from '../../../domain/venues/types';
import { awardMilesToLiveUser } from '../miles/awardMilesToLiveUser';
import { firestore } from '../shared/admin';
import { defineTrigger } from '../shared/defineTrigger';
import { findDocument } from '../shared/documents';
import { enforcePostingRate } from './enforcePostingRate';
import { notifyOfNewPost, updatePostNotifications } from './postNotifications';
import { updatePostAggregates } from './updatePostAggregates';

async function awardCommentMiles(
  authorId: string,
  post: ThreadPost,
  venue: Venue,
): Promise<void> {
  await firestore.runTransaction(transaction =>
    awardMilesToLiveUser(transaction, authorId, {
      kind: 'comment',
      refId: post.id,
      subjectName: venue.name,
      createdAt: post.createdAt,
    }),
  );
}

async function handleCreation(post: ThreadPost): Promise<void> {
  const venue = await findDocument<Venue>(`venues/${post.venueId}`);
  if (!venue) {
    return;
  }
  await updatePostAggregates(post.parentId ?? post.id);
  if (post.authorId === null) {
    return;
  }
  if (!post.isOwner) {
    await enforcePostingRate(post.authorId, post.createdAt);
  }
  await notifyOfNewPost(post, venue);
  await awardCommentMiles(post.authorId, post, venue);
}

async function handleUpdate(
  before: ThreadPost,
  after: ThreadPost,
): Promise<void> {
  const hasVisibilityChanged =
    before.status !== after.status || before.isDeleted !== after.isDeleted;
  if (hasVisibilityChanged || before.body !== after.body) {
    await updatePostNotifications(after.id);
  }
  if (hasVisibilityChanged) {
    await updatePostAggregates(after.parentId ?? after.id);
  }
}

export const onThreadPostWritten = defineTrigger<ThreadPost>(
  'threadPosts',
  async ({ before, after }) => {
    if (after) {
      await (before ? handleUpdate(before, after) : handleCreation(after));
    }
  },
);
