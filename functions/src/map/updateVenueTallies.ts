import { isDeepStrictEqual } from 'node:util';
import { FieldValue, type Transaction } from 'firebase-admin/firestore';
import { listContainingCells } from '../../../domain/map/geohashCells';
import {
  VENUE_CITY_INDEX_PATH,
  getAreaIdOfCell,
} from '../../../domain/map/venueAreas';
import { encodeDocument } from '../../../domain/shared/documentTimes';
import type { Venue } from '../../../domain/venues/types';
import { firestore } from '../shared/admin';
import { findDocument } from '../shared/documents';

/** `talliedVenues/{venueId}`: what the tallies currently include for a venue. */
type TalliedVenue = Pick<Venue, 'id' | 'lat' | 'lon' | 'city' | 'citySlug'>;

/** Returns undefined for a venue that the tallies must not include. */
export function getTalliedFields(
  venue: Venue | undefined,
): TalliedVenue | undefined {
  if (venue?.status !== 'vetted') {
    return undefined;
  }
  const { id, lat, lon, city, citySlug } = venue;
  return { id, lat, lon, city, citySlug };
}

function incrementTallies(
  transaction: Transaction,
  venue: TalliedVenue,
  sign: 1 | -1,
): void {
  const tally = {
    count: FieldValue.increment(sign),
    latSum: FieldValue.increment(sign * venue.lat),
    lonSum: FieldValue.increment(sign * venue.lon),
  };
  transaction.set(
    firestore.doc(VENUE_CITY_INDEX_PATH),
    { cities: { [venue.citySlug]: { ...tally, name: venue.city } } },
    { merge: true },
  );
  for (const cell of listContainingCells(venue)) {
    transaction.set(
      firestore.doc(`venueAreas/${getAreaIdOfCell(cell)}`),
      { cells: { [cell]: tally } },
      { merge: true },
    );
  }
}

/** Makes the area and city tallies agree with the venue's current document. Idempotent. */
export async function updateVenueTallies(venueId: string): Promise<void> {
  const reference = firestore.doc(`talliedVenues/${venueId}`);
  await firestore.runTransaction(async transaction => {
    const current = await findDocument<TalliedVenue>(
      reference.path,
      transaction,
    );
    const expected = getTalliedFields(
      await findDocument<Venue>(`venues/${venueId}`, transaction),
    );
    if (isDeepStrictEqual(current, expected)) {
      return;
    }
    if (current) {
      incrementTallies(transaction, current, -1);
    }
    if (expected) {
      incrementTallies(transaction, expected, 1);
      transaction.set(reference, encodeDocument(expected));
    } else {
      transaction.delete(reference);
    }
  });
}
