import { useAppSelector } from '../../store/hooks';
import {
  BREW_ENTRIES,
  selectJournalEntries,
  type JournalEntry,
} from '../../store/journal/brewEntries';
import { selectReplica } from '../../store/sync/syncSlice';
import { useUserId } from '../auth/useUserId';
import type { Resource } from '../data/resource';
import { useSyncedCollection } from '../data/useSyncedCollection';

export interface Journal {
  isGuest: boolean;
  /** The entries loaded so far, newest first. */
  entries: JournalEntry[];
  isComplete: boolean;
  /** True until the phone's stored copy has been read or has failed. Never waits for the network. */
  isReadingStorage: boolean;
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
  const isLoaded = useAppSelector(
    state => selectReplica(state, BREW_ENTRIES.name).isLoaded,
  );
  const partialResource = { data: data && entries, errorReason, refresh };
  return {
    isGuest,
    entries,
    isComplete,
    isReadingStorage: !isGuest && !isLoaded && errorReason === undefined,
    partialResource,
    resource: isComplete
      ? partialResource
      : { ...partialResource, data: undefined },
  };
}
