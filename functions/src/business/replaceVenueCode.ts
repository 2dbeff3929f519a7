import { codeReplacementSchema } from '../../../domain/business/venueCode';
import type { VenueSecret } from '../../../domain/checkIn/types';
import { writeVenueSecret } from '../checkIn/venueSecrets';
import { firestore } from '../shared/admin';
import { defineCallable } from '../shared/defineCallable';
import { findDocument } from '../shared/documents';
import { requireOwnedVenue } from './requireOwnedVenue';

/** Invalidates every printed code of `version`. A venue without a secret gets its first. */
export const replaceVenueCode = defineCallable({
  access: 'user',
  schema: codeReplacementSchema,
  handleCall: ({ venueId, version }, caller) =>
    firestore.runTransaction(async transaction => {
      await requireOwnedVenue(venueId, caller, transaction);
      const secret = await findDocument<VenueSecret>(
        `venueSecrets/${venueId}`,
        transaction,
      );
      if (!secret || secret.version === version) {
        writeVenueSecret(transaction, venueId, secret);
      }
    }),
});
