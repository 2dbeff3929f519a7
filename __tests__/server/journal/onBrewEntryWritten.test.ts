import { millisecondsInDay } from 'date-fns/constants';
import { range } from 'es-toolkit';
import type { User } from '../../../domain/auth/types';
import type { BrewEntry } from '../../../domain/journal/types';
import { applyBrewEntryChange } from '../../../functions/src/journal/applyBrewEntryChange';
import { findDocument } from '../../../functions/src/shared/documents';
import { buildUser } from '../../support/buildUser';
import { listMatchingDocuments, storeDocument } from '../../support/database';
import {
  createBrewEntry,
  expectUserFields,
} from '../../support/journal/brewEntries';
import { createUser } from '../../support/users';

/** Stores an entry and waits for the trigger to record its date. Each call needs a later `localDate`. */
async function logBrew(user: User, overrides: Partial<BrewEntry>) {
  const entry = await createBrewEntry(user, overrides);
  await expectUserFields(user, { lastBrewDate: entry.localDate });
  return entry;
}

async function logDailyBrews(
  user: User,
  dayCount: number,
  overrides: Partial<BrewEntry> = {},
) {
  for (const day of range(1, dayCount + 1)) {
    await logBrew(user, { ...overrides, localDate: `2026-03-0${day}` });
  }
}

function deleteEntry({ id, userId }: BrewEntry) {
  return storeDocument('brewEntries', { id, userId, isTombstone: true });
}

describe('the streak', () => {
  it('counts three days that arrive at once and out of order', async () => {
    const user = await createUser();

    await Promise.all(
      ['2026-03-03', '2026-03-01', '2026-03-02'].map(localDate =>
        createBrewEntry(user, { localDate }),
      ),
    );

    await expectUserFields(user, { streakDays: 3, lastBrewDate: '2026-03-03' });
  });

  it('follows an entry that is moved to another date', async () => {
    const user = await createUser();
    await logDailyBrews(user, 1);
    const entry = await logBrew(user, { localDate: '2026-03-05' });

    await createBrewEntry(user, { id: entry.id, localDate: '2026-03-02' });

    await expectUserFields(user, {
      streakDays: 2,
      lastBrewDate: '2026-03-02',
      miles: 10,
    });
  });

  it("is split by deleting a date's only entry", async () => {
    const user = await createUser();
    await logDailyBrews(user, 1);
    const entry = await logBrew(user, { localDate: '2026-03-02' });
    await logBrew(user, { localDate: '2026-03-03' });

    await deleteEntry(entry);

    await expectUserFields(user, { streakDays: 1, longestStreakDays: 1 });
  });

  it('keeps a date that has another entry', async () => {
    const user = await createUser();
    await logDailyBrews(user, 2);
    const entry = await createBrewEntry(user, { localDate: '2026-03-02' });
    await deleteEntry(entry);

    await applyBrewEntryChange({
      documentId: entry.id,
      before: entry,
      after: undefined,
    });

    await expectUserFields(user, { streakDays: 2 });
  });

  it('ignores a creation that is delivered after the deletion', async () => {
    const user = await createUser();
    const entry = await logBrew(user, {});
    await deleteEntry(entry);
    await expectUserFields(user, { streakDays: 0 });

    await applyBrewEntryChange({
      documentId: entry.id,
      before: undefined,
      after: entry,
    });

    await expectUserFields(user, { streakDays: 0, lastBrewDate: null });
  });

  it('earns the badge on the seventh day', async () => {
    const user = await createUser();

    await logDailyBrews(user, 7);

    expect(
      await listMatchingDocuments('badges', { userId: user.id }),
    ).toMatchObject([{ code: 'weekStreak' }]);
  });

  it('is not stored for a deleted user', async () => {
    const entry = await createBrewEntry(buildUser());

    await applyBrewEntryChange({
      documentId: entry.id,
      before: undefined,
      after: entry,
    });

    expect(await findDocument(`brewDates/${entry.userId}`)).toBeUndefined();
  });
});

describe('brew Miles', () => {
  it('are earned once when the trigger is delivered twice', async () => {
    const user = await createUser();
    const entry = await logBrew(user, {});

    await applyBrewEntryChange({
      documentId: entry.id,
      before: undefined,
      after: entry,
    });

    await expectUserFields(user, { miles: 5 });
  });

  it('stop at three entries logged on one day, whatever their brew dates', async () => {
    const user = await createUser();

    await logDailyBrews(user, 4, { createdAt: Date.now() });

    await expectUserFields(user, { miles: 15 });
  });

  it('count an offline entry on the day it was logged', async () => {
    const user = await createUser();
    await logDailyBrews(user, 3);

    await logBrew(user, { createdAt: Date.now() - 2 * millisecondsInDay });

    await expectUserFields(user, { miles: 20 });
  });

  it('count an entry with a future createdAt on the day it syncs', async () => {
    const user = await createUser();

    const entry = await logBrew(user, {
      createdAt: Date.now() + 5 * millisecondsInDay,
    });

    const [event] = await listMatchingDocuments<{ createdAt: number }>(
      'milesEvents',
      { refId: entry.id },
    );
    expect(event?.createdAt).toBeLessThanOrEqual(Date.now());
  });

  it('are not earned more than 7 days after logging', async () => {
    const user = await createUser();

    await logBrew(user, { createdAt: Date.now() - 8 * millisecondsInDay });

    await expectUserFields(user, { miles: 0 });
  });

  it('stay capped after a deletion', async () => {
    const user = await createUser();
    const createdAt = Date.now();
    await logDailyBrews(user, 2, { createdAt });
    await deleteEntry(
      await logBrew(user, { createdAt, localDate: '2026-03-03' }),
    );

    await logBrew(user, { createdAt });

    await expectUserFields(user, { miles: 15 });
  });
});
