import type { User } from '../../../domain/auth/types';
import { firestore } from '../shared/admin';

/** Copies the user's display name to their recipes, except those published under a venue's name. */
export async function renameRecipeAuthor(user: User): Promise<void> {
  const { docs } = await firestore
    .collection('recipes')
    .where('authorId', '==', user.id)
    .where('venueId', '==', null)
    .select()
    .get();
  await Promise.all(
    docs.map(snapshot => snapshot.ref.update({ authorName: user.displayName })),
  );
}
