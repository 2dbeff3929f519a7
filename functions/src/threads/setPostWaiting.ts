import { FieldValue } from 'firebase-admin/firestore';
import { setPostWaitingSchema } from '../../../domain/threads/schemas';
import type { ThreadPost } from '../../../domain/threads/types';
import { isVenueOwner } from '../../../domain/venues/isVenueOwner';
import type { Venue } from '../../../domain/venues/types';
import { firestore } from '../shared/admin';
import { createRefusal } from '../shared/createRefusal';
import { defineCallable } from '../shared/defineCallable';
import { findDocument } from '../shared/documents';

/** Lets an owner dismiss a post from "Waiting for a reply", or undo that. The thread does not change. */
export const setPostWaiting = defineCallable({
  access: 'user',
  schema: setPostWaitingSchema,
  async handleCall({ postId, isWaiting }, { user }) {
    await firestore.runTransaction(async transaction => {
      const post = await findDocument<ThreadPost>(
        `threadPosts/${postId}`,
        transaction,
      );
      const venue =
        post && (await findDocument<Venue>(`venues/${post.venueId}`));
      if (!post || !venue || !isVenueOwner(venue, user.id)) {
        throw createRefusal(
          'permission-denied',
          'forbidden',
          'the caller must own the venue of postId',
        );
      }
      const canWait =
        post.parentId === null &&
        !post.isOwner &&
        !post.isDeleted &&
        post.answerStatus !== 'answered';
      if (canWait) {
        transaction.update(firestore.doc(`threadPosts/${postId}`), {
          answerStatus: isWaiting ? 'waiting' : 'none',
          updatedAt: FieldValue.serverTimestamp(),
        });
      }
    });
  },
});
