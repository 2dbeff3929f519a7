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
  /** Has data once loading has ended, so that a streak or an average never shows a passing value. */
  resource: Resource<JournalEntry[]>;
}

export function useJournal(): Journal {
  const isGuest = useUserId() === null;
  const { data, errorReason, refresh, isComplete } =
    useSyncedCollection(BREW_ENTRIES);
  const entries = useAppSelector(selectJournalEntries);
  const partialResource = { data: data && entries, errorReason, refresh };
  const hasLoadingEnded = isComplete || errorReason !== undefined;
  return {
    isGuest,
    entries,
    isComplete,
    partialResource,
    resource: hasLoadingEnded
      ? partialResource
      : { ...partialResource, data: undefined },
  };
}
