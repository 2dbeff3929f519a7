import { v4 as createUuid } from 'uuid';
import { buildBrewEntry } from '../../../domain/journal/buildBrewEntry';
import type { BrewDraft, BrewEntry } from '../../../domain/journal/types';
import { AppError } from '../../utils/errors';
import { useUserId } from '../auth/useUserId';
import { useLatestCallback } from '../useLatestCallback';
import { useEntryWrites } from './useEntryWrites';

/** Returns a function that adds an entry to the journal. It rejects if the entry could not be stored. */
export function useSaveBrewEntry(): (draft: BrewDraft) => Promise<BrewEntry> {
  const userId = useUserId();
  const { writeEntry } = useEntryWrites();
  return useLatestCallback(async (draft: BrewDraft) => {
    if (!userId) {
      throw new AppError('signInRequired');
    }
    const entry = buildBrewEntry(draft, {
      id: createUuid(),
      userId,
      createdAt: Date.now(),
    });
    await writeEntry(entry);
    return entry;
  });
}
