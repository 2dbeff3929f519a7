import { useState } from 'react';
import type { JournalEntry } from '../../store/journal/brewEntries';
import { useUserId } from '../auth/useUserId';

/**
 * Finds an entry, and keeps its last version after a deletion. An open form then keeps its values
 * when another device deletes the entry, and a closing screen keeps its content.
 */
export function useRetainedEntry(
  entries: JournalEntry[],
  entryId: string | undefined,
): JournalEntry | undefined {
  const userId = useUserId();
  const entry = entries.find(({ id }) => id === entryId);
  const [retainedEntry, setRetainedEntry] = useState(entry);
  if (entry && entry !== retainedEntry) {
    setRetainedEntry(entry);
  }
  const isRetained =
    retainedEntry?.id === entryId && retainedEntry?.userId === userId;
  return entry ?? (isRetained ? retainedEntry : undefined);
}
