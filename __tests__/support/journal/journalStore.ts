import { omit, sortBy } from 'es-toolkit';
import type { User } from '../../../domain/auth/types';
import type { BrewEntry } from '../../../domain/journal/types';
import {
  BREW_ENTRIES,
  selectJournalEntries,
} from '../../../src/store/journal/brewEntries';
import type { AppStore } from '../../../src/store/startStore';
import { syncCollection } from '../../../src/store/sync/syncCollection';
import { selectPendingWrites } from '../../../src/store/writeQueue/writeQueueSlice';
import { listMatchingDocuments } from '../database';
import { waitUntil } from '../waitUntil';

/** Orders entries by id and removes their sync metadata, so that two copies of a journal compare equal. */
export function normalizeEntries(
  entries: (BrewEntry & {
    isPending?: boolean;
    updatedAt?: number;
    writeId?: string;
  })[],
): BrewEntry[] {
  return sortBy(entries, ['id']).map(entry =>
    omit(entry, ['isPending', 'updatedAt', 'writeId']),
  );
}

/** Loads the stored journal and, when online, the server's changes. */
export async function loadPhoneEntries(store: AppStore): Promise<BrewEntry[]> {
  await store.dispatch(syncCollection(BREW_ENTRIES));
  return normalizeEntries(selectJournalEntries(store.getState()));
}

export async function listServerEntries(user: User): Promise<BrewEntry[]> {
  return normalizeEntries(
    await listMatchingDocuments('brewEntries', { userId: user.id }),
  );
}

export function waitForEmptyQueue(store: AppStore): Promise<void> {
  return waitUntil(() =>
    expect(selectPendingWrites(store.getState())).toEqual([]),
  );
}
