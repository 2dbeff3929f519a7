import { useState } from 'react';
import type { JournalEntry } from '../../store/journal/brewEntries';

/**
 * Finds an entry, and keeps its last version after a deletion. An open form then keeps its values
 * when another device deletes the entry, and a closing screen keeps its content.
 */
export function useRetainedEntry(
  entries: JournalEntry[],
  entryId: string | undefined,
): JournalEntry | undefined {
  const entry = entries.find(({ id }) => id === entryId);
  const [retainedEntry, setRetainedEntry] = useState(entry);
  if (entry && entry !== retainedEntry) {
    setRetainedEntry(entry);
  }
  return entry ?? (retainedEntry?.id === entryId ? retainedEntry : undefined);
}
