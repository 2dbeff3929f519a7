import { useAppSelector } from '../../store/hooks';
import {
  BREW_ENTRIES,
  selectJournalEntries,
  type JournalEntry,
} from '../../store/journal/brewEntries';
import { useUserId } from '../auth/useUserId';
import type { Resource } from '../data/resource';
import { useSyncedCollection } from '../data/useSyncedCollection';

export interface Journal {
  isGuest: boolean;
  /** The entries loaded so far, newest first. */
  entries: JournalEntry[];
  isComplete: boolean;
  /** Has data as soon as the newest stored months are loaded. */
  partialResource: Resource<JournalEntry[]>;
  /** Has data only for the whole journal: a streak or an average of a part of it would be wrong. */
  resource: Resource<JournalEntry[]>;
}

export function useJournal(): Journal {
  const isGuest = useUserId() === null;
  const { data, errorReason, refresh, isComplete } =
    useSyncedCollection(BREW_ENTRIES);
  const entries = useAppSelector(selectJournalEntries);
  const partialResource = { data: data && entries, errorReason, refresh };
  return {
    isGuest,
    entries,
    isComplete,
    partialResource,
    resource: isComplete
      ? partialResource
      : { ...partialResource, data: undefined },
  };
}
