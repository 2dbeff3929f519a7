import { BREW_ENTRIES } from '../../store/journal/brewEntries';
import { useSyncedCollection } from '../data/useSyncedCollection';

/** Keeps the journal on the phone, so that it is available offline without having been opened. */
export function useJournalSyncEffect(): void {
  useSyncedCollection(BREW_ENTRIES);
}
