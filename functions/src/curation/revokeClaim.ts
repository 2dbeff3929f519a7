import { FieldValue } from 'firebase-admin/firestore';
import type { OwnerClaim } from '../../../domain/business/claims';
import { claimRevocationSchema } from '../../../domain/curation/schemas';
import type { Venue } from '../../../domain/venues/types';
import { createNotification } from '../notifications/createNotification';
import { firestore } from '../shared/admin';
import { defineCallable } from '../shared/defineCallable';
import { findLiveUser } from '../shared/findLiveUser';
import { requireDocument, requireStatus } from './preconditions';
import { listOwnedVenueIds, writeRole } from './roles';

/** Removes an owner from a venue. The owner of no other venue becomes an ordinary user. */
export const revokeClaim = defineCallable({
  access: 'curator',
  schema: claimRevocationSchema,
  handleCall: ({ claimId, reason }) =>
    firestore.runTransaction(async transaction => {
      const path = `ownerClaims/${claimId}`;
      const claim = await requireDocument<OwnerClaim>(path, transaction);
      if (claim.status === 'revoked') {
        return;
      }
      requireStatus(claim, 'approved');

      const { userId, venueId } = claim;
      const venue = await requireDocument<Venue>(
        `venues/${venueId}`,
        transaction,
      );
      const [owner, ownedVenueIds] = await Promise.all([
        findLiveUser(userId, transaction),
        listOwnedVenueIds(transaction, userId),
      ]);
      await createNotification(transaction, {
        userId,
        eventKey: `${venueId}_${claim.createdAt}`,
        content: {
          kind: 'ownershipRevoked',
          venueId,
          venueName: venue.name,
          reason,
        },
      });
      transaction.update(firestore.doc(path), { status: 'revoked', reason });
      transaction.update(firestore.doc(`venues/${venueId}`), {
        ownerIds: FieldValue.arrayRemove(userId),
      });
      if (
        owner?.role === 'owner' &&
        ownedVenueIds.every(id => id === venueId)
      ) {
        await writeRole(transaction, userId, 'user');
      }
    }),
});
