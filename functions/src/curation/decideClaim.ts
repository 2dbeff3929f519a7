import { FieldValue } from 'firebase-admin/firestore';
import type { User } from '../../../domain/auth/types';
import type { OwnerClaim } from '../../../domain/business/claims';
import { claimDecisionSchema } from '../../../domain/curation/schemas';
import type { Venue } from '../../../domain/venues/types';
import { writeVenueSecret } from '../checkIn/venueSecrets';
import { firestore } from '../shared/admin';
import { defineCallable } from '../shared/defineCallable';
import { findDocument } from '../shared/documents';
import { notifyOfDecision } from './notifyOfDecision';
import {
  requireDocument,
  requireListedVenue,
  requireStatus,
} from './preconditions';
import { writeRole } from './roles';

/** An approval adds the claimant to `ownerIds`, sets their role and creates the venue's first secret. */
export const decideClaim = defineCallable({
  access: 'curator',
  schema: claimDecisionSchema,
  handleCall: ({ claimId, rejectionReason }) =>
    firestore.runTransaction(async transaction => {
      const path = `ownerClaims/${claimId}`;
      const status = rejectionReason === null ? 'approved' : 'rejected';
      const claim = await requireDocument<OwnerClaim>(path, transaction);
      if (claim.status === status) {
        return;
      }
      requireStatus(claim, 'pending');

      const { userId, venueId } = claim;
      const claimant = await requireDocument<User>(
        `users/${userId}`,
        transaction,
      );
      const venue = await requireDocument<Venue>(
        `venues/${venueId}`,
        transaction,
      );
      const secret = await findDocument(`venueSecrets/${venueId}`, transaction);
      await notifyOfDecision(transaction, {
        kind: 'claimDecision',
        userId,
        eventKey: `${venueId}_${claim.createdAt}`,
        venue,
        rejectionReason,
      });
      transaction.update(firestore.doc(path), {
        status,
        reason: rejectionReason,
      });
      if (status === 'rejected') {
        return;
      }

      requireListedVenue(venue);
      transaction.update(firestore.doc(`venues/${venueId}`), {
        ownerIds: FieldValue.arrayUnion(userId),
      });
      if (!secret) {
        writeVenueSecret(transaction, venueId, undefined);
      }
      if (claimant.role !== 'curator') {
        await writeRole(transaction, userId, 'owner');
      }
    }),
});
