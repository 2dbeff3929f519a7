import type { Transaction } from 'firebase-admin/firestore';
import { cityStampRequestSchema } from '../../../domain/curation/schemas';
import { findCity } from '../../../domain/map/cities';
import { parseMediaId } from '../../../domain/media/media';
import type { CuratedCityStamp } from '../../../domain/passport/types';
import { firestore } from '../shared/admin';
import { createRefusal } from '../shared/createRefusal';
import { defineCallable } from '../shared/defineCallable';
import { findDocument } from '../shared/documents';

function getMediaPath(url: string): string {
  return `media/${parseMediaId(url)}`;
}

/** Detaches uploaded artwork from its uploader, so that it outlasts their account. */
async function detachArtwork(
  transaction: Transaction,
  artworkUrl: string,
  userId: string,
): Promise<void> {
  const path = getMediaPath(artworkUrl);
  const media = await findDocument<{ userId: string | null }>(
    path,
    transaction,
  );
  // A MediaStore may keep its files outside Firestore.
  if (!media) {
    return;
  }
  if (media.userId !== userId) {
    throw createRefusal(
      'permission-denied',
      'forbidden',
      'artworkUrl must be an upload of the caller',
    );
  }
  transaction.update(firestore.doc(path), { userId: null });
}

export const saveCityStamp = defineCallable({
  access: 'curator',
  schema: cityStampRequestSchema,
  async handleCall({ citySlug, design, artworkUrl }, { user }) {
    if (!findCity(citySlug)) {
      throw createRefusal(
        'not-found',
        'notFound',
        `citySlug ${citySlug} names no city`,
      );
    }
    const path = `cityStamps/${citySlug}`;

    await firestore.runTransaction(async transaction => {
      const storedStamp = await findDocument<CuratedCityStamp>(
        path,
        transaction,
      );
      const previousUrl = storedStamp?.artworkUrl;
      if (artworkUrl && artworkUrl !== previousUrl) {
        await detachArtwork(transaction, artworkUrl, user.id);
      }
      if (previousUrl && previousUrl !== artworkUrl) {
        transaction.delete(firestore.doc(getMediaPath(previousUrl)));
      }
      transaction.set(firestore.doc(path), { design, artworkUrl });
    });
  },
});
