import { FieldValue } from 'firebase-admin/firestore';
import { canAddPhoto } from '../../../domain/checkIn/checkInRules';
import { visitPhotoSchema } from '../../../domain/checkIn/schemas';
import { parseMediaId } from '../../../domain/media/media';
import { firestore } from '../shared/admin';
import { createRefusal } from '../shared/createRefusal';
import { defineCallable } from '../shared/defineCallable';
import { findDocument } from '../shared/documents';
import { requireNoCuratorPause } from '../threads/curatorPauses';
import { requireOwnVisit } from './visitRecords';

/**
 * Adds an uploaded photo to a visit and its review. The photo cannot be replaced,
 * so a review that a curator has seen does not change.
 */
export const attachVisitPhoto = defineCallable({
  access: 'user',
  schema: visitPhotoSchema,
  handleCall: ({ visitId, photoUrl }, { user }) =>
    firestore.runTransaction(async transaction => {
      const visit = await requireOwnVisit(transaction, user.id, visitId);
      const [review, media] = await Promise.all([
        findDocument(`venueReviews/${visitId}`, transaction),
        findDocument<{ userId: string }>(
          `media/${parseMediaId(photoUrl)}`,
          transaction,
        ),
      ]);
      // A MediaStore may keep its files outside Firestore, so a missing document is accepted.
      if (media && media.userId !== user.id) {
        throw createRefusal(
          'permission-denied',
          'forbidden',
          'photoUrl belongs to another user',
        );
      }
      if (visit.photoUrl !== photoUrl && !canAddPhoto(visit, Date.now())) {
        throw createRefusal(
          'failed-precondition',
          'photoClosed',
          `visit ${visitId} has a photo or no recent rating`,
        );
      }
      if (review) {
        await requireNoCuratorPause(user.id);
      }
      const changes = { photoUrl, updatedAt: FieldValue.serverTimestamp() };
      transaction.update(firestore.doc(`visits/${visitId}`), changes);
      if (review) {
        transaction.update(firestore.doc(`venueReviews/${visitId}`), changes);
      }
    }),
});
