import { millisecondsInDay } from 'date-fns/constants';
import { isEqual, mapValues } from 'es-toolkit';
import { FieldValue, type Transaction } from 'firebase-admin/firestore';
import {
  EMPTY_ACTIVITY_COUNTS,
  getVenueDayId,
  STATISTICS_DAY_COUNT,
  type ActivityCounts,
} from '../../../domain/business/statistics';
import { encodeDocument } from '../../../domain/shared/documentTimes';
import { getLocalDate, type LocalDate } from '../../../domain/shared/localDate';
import type { Venue } from '../../../domain/venues/types';
import { firestore } from '../shared/admin';
import { defineTrigger } from '../shared/defineTrigger';
import { findDocument } from '../shared/documents';

/** Longer than the two periods that the statistics show, in any time zone. */
const RETENTION_MS = (2 * STATISTICS_DAY_COUNT + 2) * millisecondsInDay;

/** A visit, review or post. */
interface Activity {
  venueId: string;
  createdAt: number;
}

export function writeVenueDay(
  transaction: Transaction,
  venueId: string,
  localDate: LocalDate,
  counts: Partial<Record<keyof ActivityCounts, number | FieldValue>>,
): void {
  transaction.set(
    firestore.doc(`venueDays/${getVenueDayId(venueId, localDate)}`),
    {
      ...counts,
      venueId,
      localDate,
      expiresAt: new Date(Date.parse(localDate) + RETENTION_MS),
    },
    { merge: true },
  );
}

/** Moves the day's counts by the difference between the activity's share and its stored share. */
async function reconcileActivity<Document extends Activity>(
  collection: string,
  documentId: string,
  computeCounts: (activity: Document) => Partial<ActivityCounts>,
): Promise<void> {
  const sharePath = `countedActivities/${collection}_${documentId}`;

  await firestore.runTransaction(async transaction => {
    const [activity, storedShare] = await Promise.all([
      findDocument<Document>(`${collection}/${documentId}`, transaction),
      findDocument<ActivityCounts>(sharePath, transaction),
    ]);
    // Read outside the transaction, so that counting never blocks a check-in at the venue.
    const venue =
      activity && (await findDocument<Venue>(`venues/${activity.venueId}`));
    if (!activity || !venue) {
      return;
    }

    const share = { ...EMPTY_ACTIVITY_COUNTS, ...computeCounts(activity) };
    writeVenueDay(
      transaction,
      venue.id,
      getLocalDate(activity.createdAt, venue.timeZone),
      mapValues(share, (count, name) =>
        FieldValue.increment(count - (storedShare?.[name] ?? 0)),
      ),
    );
    transaction.set(
      firestore.doc(sharePath),
      encodeDocument({
        ...share,
        expiresAt: activity.createdAt + RETENTION_MS,
      }),
    );
  });
}

/** Defines a trigger that keeps each document of `collection` counted once in its venue's day. */
export function defineActivityTrigger<Document extends Activity>(
  collection: string,
  computeCounts: (activity: Document) => Partial<ActivityCounts>,
) {
  return defineTrigger<Document>(
    collection,
    async ({ documentId, before, after }) => {
      if (!after || after.createdAt < Date.now() - RETENTION_MS) {
        return;
      }
      if (!isEqual(before ? computeCounts(before) : {}, computeCounts(after))) {
        await reconcileActivity(collection, documentId, computeCounts);
      }
    },
  );
}
