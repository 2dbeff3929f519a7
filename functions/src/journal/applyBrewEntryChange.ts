import { millisecondsInWeek } from 'date-fns/constants';
import { compact, difference, union } from 'es-toolkit';
import type { Transaction } from 'firebase-admin/firestore';
import { computeStreak } from '../../../domain/journal/streak';
import type { BrewDates, BrewEntry } from '../../../domain/journal/types';
import type { LocalDate } from '../../../domain/shared/localDate';
import { awardMiles, type MilesAward } from '../miles/awardMiles';
import { firestore } from '../shared/admin';
import type { DocumentChange } from '../shared/defineTrigger';
import { findDocument } from '../shared/documents';
import { findLiveUser } from '../shared/findLiveUser';

const MAX_SYNC_DELAY_MS = millisecondsInWeek;

/** `updatedAt` is the server time of the write. */
type SyncedBrewEntry = BrewEntry & { updatedAt: number };

/** The device clock sets `createdAt`, so it is trusted only within the week before the write. */
function listAwards({
  id,
  beanName,
  createdAt,
  updatedAt,
}: SyncedBrewEntry): MilesAward[] {
  return updatedAt - createdAt > MAX_SYNC_DELAY_MS
    ? []
    : [
        {
          kind: 'brew',
          refId: id,
          subjectName: beanName,
          createdAt: Math.min(createdAt, updatedAt),
        },
      ];
}

async function filterDatesWithEntries(
  transaction: Transaction,
  userId: string,
  localDates: LocalDate[],
): Promise<LocalDate[]> {
  const userEntries = firestore
    .collection('brewEntries')
    .where('userId', '==', userId);
  const results = await Promise.all(
    localDates.map(async localDate => {
      const snapshot = await transaction.get(
        userEntries.where('localDate', '==', localDate).limit(1),
      );
      return snapshot.empty ? undefined : localDate;
    }),
  );
  return compact(results);
}

/**
 * Updates the user's brew dates, streak and Miles. The change only selects the dates to check;
 * the result comes from the current entries, so repeated and reordered deliveries agree.
 */
export async function applyBrewEntryChange({
  before,
  after,
}: DocumentChange<SyncedBrewEntry>): Promise<void> {
  const userId = (after ?? before)?.userId;
  if (userId === undefined || before?.localDate === after?.localDate) {
    return;
  }
  const changedDates = compact([before?.localDate, after?.localDate]);
  const datesPath = `brewDates/${userId}`;

  await firestore.runTransaction(async transaction => {
    const user = await findLiveUser(userId, transaction);
    if (!user) {
      return;
    }
    const brewDates = await findDocument<BrewDates>(datesPath, transaction);
    const localDates = union(
      difference(brewDates?.localDates ?? [], changedDates),
      await filterDatesWithEntries(transaction, userId, changedDates),
    ).sort();
    await awardMiles(
      transaction,
      user,
      after && !before ? listAwards(after) : [],
      computeStreak(localDates),
    );
    transaction.set(firestore.doc(datesPath), { userId, localDates });
  });
}
