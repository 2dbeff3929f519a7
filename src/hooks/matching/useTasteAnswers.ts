import type { TasteAnswers } from '../../../domain/matching/types';
import { useAppSelector } from '../../store/hooks';
import { TASTE_PROFILES } from '../../store/matching/collections';
import { selectTasteAnswers } from '../../store/matching/selectors';
import { useUserId } from '../auth/useUserId';
import type { Resource } from '../data/resource';
import { useSyncedCollection } from '../data/useSyncedCollection';

/** Reads the saved answers without waiting for the catalog. Null for a guest and before the first save. */
export function useTasteAnswers(): Resource<TasteAnswers | null> {
  const isGuest = useUserId() === null;
  const { data, errorReason, refresh } = useSyncedCollection(TASTE_PROFILES);
  const answers = useAppSelector(selectTasteAnswers);

  return {
    data: isGuest || data !== undefined ? answers : undefined,
    errorReason,
    refresh,
  };
}
