import type { Transaction } from 'firebase-admin/firestore';
import { ValidationError } from 'yup';
import { editDecisionSchema } from '../../../domain/curation/schemas';
import type { Venue, VenueEdit } from '../../../domain/venues/types';
import { buildVenueUpdate } from '../../../domain/venues/venueEdits';
import { awardMilesToLiveUser } from '../miles/awardMilesToLiveUser';
import { firestore } from '../shared/admin';
import { createRefusal } from '../shared/createRefusal';
import { defineCallable } from '../shared/defineCallable';
import { requireEligibleCity } from '../venues/resolveVenueListing';
import { notifyOfDecision } from './notifyOfDecision';
import { requireDocument, requireStatus } from './preconditions';

/** The security rules cannot check for overlapping hours or for a pin outside the venue's city. */
function buildValidUpdate(edit: VenueEdit, venue: Venue): Partial<Venue> {
  if (edit.field === 'position') {
    requireEligibleCity(venue.citySlug, edit.value);
  }
  try {
    return buildVenueUpdate(edit);
  } catch (error) {
    if (error instanceof ValidationError) {
      throw createRefusal(
        'invalid-argument',
        'invalidEdit',
        `the ${edit.field} value of edit ${edit.id} is invalid`,
      );
    }
    throw error;
  }
}

async function applyEdit(
  transaction: Transaction,
  edit: VenueEdit,
  venue: Venue,
): Promise<void> {
  const update = buildValidUpdate(edit, venue);
  await awardMilesToLiveUser(transaction, edit.userId, {
    kind: 'venueEdit',
    refId: edit.id,
    subjectName: venue.name,
    createdAt: Date.now(),
  });
  transaction.update(firestore.doc(`venues/${venue.id}`), update);
}

export const decideEdit = defineCallable({
  access: 'curator',
  schema: editDecisionSchema,
  async handleCall({ editId, rejectionReason }) {
    const path = `venueEdits/${editId}`;
    const status = rejectionReason === null ? 'accepted' : 'rejected';

    const subject = await firestore.runTransaction(async transaction => {
      const edit = await requireDocument<VenueEdit>(path, transaction);
      const venue = await requireDocument<Venue>(
        `venues/${edit.venueId}`,
        transaction,
      );
      if (edit.status !== status) {
        requireStatus(edit, 'pending');
        if (status === 'accepted') {
          await applyEdit(transaction, edit, venue);
        }
        transaction.update(firestore.doc(path), { status, rejectionReason });
      }
      return { userId: edit.userId, venue };
    });

    // `awardMiles` and `createNotification` both read before they write, so they cannot share a transaction.
    await firestore.runTransaction(transaction =>
      notifyOfDecision(transaction, {
        ...subject,
        kind: 'editDecision',
        eventKey: editId,
        rejectionReason,
      }),
    );
  },
});
