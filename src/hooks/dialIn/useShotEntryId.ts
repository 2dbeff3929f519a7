import type { DialInAttempt } from '../../../domain/dialIn/types';
import { useJournal } from '../journal/useJournal';

/** Returns the id of the journal entry that the attempt was saved as, or null if there is none or it was deleted. */
export function useShotEntryId({ brewEntryId }: DialInAttempt): string | null {
  const { entries, isComplete } = useJournal();
  const isDeleted = isComplete && !entries.some(({ id }) => id === brewEntryId);
  return isDeleted ? null : brewEntryId;
}
