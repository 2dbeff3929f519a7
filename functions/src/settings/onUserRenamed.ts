import { FieldValue } from 'firebase-admin/firestore';
import type { User } from '../../../domain/auth/types';
import { renameFriend } from '../friends/renameFriend';
import { renameRecipeAuthor } from '../recipes/renameRecipeAuthor';
import { firestore } from '../shared/admin';
import { defineTrigger } from '../shared/defineTrigger';
import { findLiveUser } from '../shared/findLiveUser';

async function renameAuthor(collection: string, user: User): Promise<void> {
  const { docs } = await firestore
    .collection(collection)
    .where('authorId', '==', user.id)
    .select('authorName', 'isOwner')
    .get();
  const changes = {
    authorName: user.displayName,
    updatedAt: FieldValue.serverTimestamp(),
  };
  await Promise.all(
    docs
      // An owner's post carries the venue's name.
      .filter(
        snapshot =>
          !snapshot.get('isOwner') &&
          snapshot.get('authorName') !== user.displayName,
      )
      // The precondition keeps the name off a document that an account deletion has just anonymized.
      .map(snapshot =>
        snapshot.ref.update(changes, { lastUpdateTime: snapshot.updateTime }),
      ),
  );
}

/** Updates the copies of a user's display name. */
export const onUserRenamed = defineTrigger<User>(
  'users',
  async ({ documentId, before, after }) => {
    const user =
      before &&
      after &&
      before.displayName !== after.displayName &&
      (await findLiveUser(documentId));
    if (user) {
      await Promise.all([
        renameAuthor('threadPosts', user),
        renameAuthor('venueReviews', user),
        renameRecipeAuthor(user),
        renameFriend(user),
      ]);
    }
  },
);
