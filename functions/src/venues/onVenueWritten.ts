import { isDeepStrictEqual } from 'node:util';
import { getEventLocation } from '../../../domain/events/schemas';
import { computeQueryFields } from '../../../domain/venues/queryFields';
import type { Venue } from '../../../domain/venues/types';
import { updateVenueEvents } from '../events/updateVenueEvents';
import {
  getTalliedFields,
  updateVenueTallies,
} from '../map/updateVenueTallies';
import { firestore } from '../shared/admin';
import { defineTrigger } from '../shared/defineTrigger';
import { findDocument } from '../shared/documents';

function hasStaleQueryFields(venue: Venue): boolean {
  return !isDeepStrictEqual(venue, { ...venue, ...computeQueryFields(venue) });
}

async function updateQueryFields(venueId: string): Promise<void> {
  const reference = firestore.doc(`venues/${venueId}`);
  await firestore.runTransaction(async transaction => {
    const venue = await findDocument<Venue>(reference.path, transaction);
    if (venue && hasStaleQueryFields(venue)) {
      transaction.update(reference, { ...computeQueryFields(venue) });
    }
  });
}

function affectsEvents(before: Venue, after: Venue | undefined): boolean {
  return (
    before.status !== after?.status ||
    !isDeepStrictEqual(getEventLocation(before), getEventLocation(after))
  );
}

/** Maintains everything that derives from a venue's name, position and status. */
export const onVenueWritten = defineTrigger<Venue>(
  'venues',
  async ({ documentId, before, after }) => {
    // A venue must match its cell's query before the cell's count makes the app run that query.
    if (after && hasStaleQueryFields(after)) {
      await updateQueryFields(documentId);
    }
    if (!isDeepStrictEqual(getTalliedFields(before), getTalliedFields(after))) {
      await updateVenueTallies(documentId);
    }
    if (before && affectsEvents(before, after)) {
      await updateVenueEvents(documentId);
    }
  },
);
