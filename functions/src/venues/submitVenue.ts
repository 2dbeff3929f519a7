import { millisecondsInDay } from 'date-fns/constants';
import { encodeDocument } from '../../../domain/shared/documentTimes';
import { buildVenue } from '../../../domain/venues/buildVenue';
import { venueSubmissionSchema } from '../../../domain/venues/schemas';
import type { Venue } from '../../../domain/venues/types';
import { firestore } from '../shared/admin';
import { consumeRateLimit } from '../shared/consumeRateLimit';
import { createRefusal } from '../shared/createRefusal';
import { defineCallable } from '../shared/defineCallable';
import { findDocument } from '../shared/documents';
import { resolveVenueListing } from './resolveVenueListing';

const MAX_DAILY_SUBMISSION_COUNT = 10;

/** Stores a venue for a curator to vet. Until then, a repeated call replaces the caller's submission. */
export const submitVenue = defineCallable({
  access: 'user',
  schema: venueSubmissionSchema,
  async handleCall({ venueId, ...listing }, { user }) {
    const venue = buildVenue({
      ...resolveVenueListing(listing),
      id: venueId,
      userId: user.id,
      status: 'submitted',
    });
    if (user.role !== 'curator') {
      await consumeRateLimit({
        key: `submitVenue:${user.id}`,
        maxCount: MAX_DAILY_SUBMISSION_COUNT,
        windowMs: millisecondsInDay,
      });
    }
    const reference = firestore.doc(`venues/${venueId}`);
    await firestore.runTransaction(async transaction => {
      const storedVenue = await findDocument<Venue>(
        reference.path,
        transaction,
      );
      if (storedVenue && storedVenue.userId !== user.id) {
        throw createRefusal(
          'permission-denied',
          'forbidden',
          'venueId belongs to another submitter',
        );
      }
      if (!storedVenue || storedVenue.status === 'submitted') {
        transaction.set(reference, encodeDocument(venue));
      }
    });
    return { venueId };
  },
});
