import { format } from 'date-fns/format';
import { subDays } from 'date-fns/subDays';
import type { User } from '../../../domain/auth/types';
import type { BrewEntry } from '../../../domain/journal/types';
import type { LocalDate } from '../../../domain/shared/localDate';
import { findDocument } from '../../../functions/src/shared/documents';
import { buildSampleEntry } from '../../../scripts/bench/journal/buildSampleEntry';
import { createId, storeDocument } from '../database';
import { waitUntil } from '../waitUntil';

export function getPastLocalDate(dayCount: number): LocalDate {
  return format(subDays(Date.now(), dayCount), 'yyyy-MM-dd');
}

/** Builds an entry that `user` logged just now, with an id that is unique in the emulator. */
export function buildUserEntry(
  user: User,
  overrides: Partial<BrewEntry> = {},
): BrewEntry {
  return buildSampleEntry({
    id: createId('entry'),
    userId: user.id,
    createdAt: Date.now(),
    ...overrides,
  });
}

export function createBrewEntry(
  user: User,
  overrides: Partial<BrewEntry> = {},
) {
  return storeDocument('brewEntries', {
    ...buildUserEntry(user, overrides),
    updatedAt: Date.now(),
  });
}

/** Resolves once the `users` document has `expectedFields`. */
export function expectUserFields(
  user: User,
  expectedFields: Partial<User>,
): Promise<void> {
  return waitUntil(async () =>
    expect(await findDocument(`users/${user.id}`)).toMatchObject(
      expectedFields,
    ),
  );
}
