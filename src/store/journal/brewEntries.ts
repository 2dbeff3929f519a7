import { createSelector } from '@reduxjs/toolkit';
import { pick } from 'es-toolkit';
import { getBrewSetup } from '../../../domain/journal/brewSetup';
import { compareEntries } from '../../../domain/journal/entryChanges';
import { getLocalMonth } from '../../../domain/journal/journalOverview';
import type { BrewEntry } from '../../../domain/journal/types';
import { selectBeansById } from '../beans/beanCatalog';
import type { SyncedCollection } from '../sync/partitions';
import { selectSyncedDocuments } from '../sync/selectSyncedDocuments';
import type { AppThunk, RootState } from '../types';
import { enqueueWrite } from '../writeQueue/enqueueWrite';
import type { Overlaid } from '../writeQueue/overlay';

export type JournalEntry = Overlaid<BrewEntry>;

export const BREW_ENTRIES: SyncedCollection<BrewEntry> = {
  name: 'brewEntries',
  isPrivate: true,
  getGroupName: entry => getLocalMonth(entry.localDate),
};

/** Selects the journal, newest first, with each bean's current name. */
export const selectJournalEntries = createSelector(
  (state: RootState) => selectSyncedDocuments(state, BREW_ENTRIES),
  selectBeansById,
  (entries, beansById): JournalEntry[] =>
    entries
      .map(entry => {
        const bean =
          entry.beanId === null ? undefined : beansById.get(entry.beanId);
        return bean && bean.name !== entry.beanName
          ? { ...entry, beanName: bean.name }
          : entry;
      })
      .sort(compareEntries),
);

/** Creates, replaces or restores `entry`. `title` names it if the server refuses the write. */
export function enqueueEntrySave(entry: BrewEntry, title: string): AppThunk {
  return enqueueWrite({
    collection: BREW_ENTRIES.name,
    documentId: entry.id,
    operation: 'set',
    // A selected entry also carries sync metadata, which must not be written back.
    fields: {
      ...getBrewSetup(entry),
      ...pick(entry, [
        'userId',
        'rating',
        'notes',
        'brewedAt',
        'localDate',
        'localTime',
        'createdAt',
      ]),
    },
    summary: { title, text: entry.notes },
  });
}

export function enqueueEntryDeletion(
  { id, userId }: BrewEntry,
  title: string,
): AppThunk {
  return enqueueWrite({
    collection: BREW_ENTRIES.name,
    documentId: id,
    operation: 'tombstone',
    fields: { userId },
    summary: { title },
  });
}
