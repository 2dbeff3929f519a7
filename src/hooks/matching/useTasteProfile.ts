import type { TasteProfile } from '../../../domain/matching/types';
import { useAppSelector } from '../../store/hooks';
import { BEAN_RATINGS } from '../../store/matching/collections';
import { selectTasteProfile } from '../../store/matching/selectors';
import { useSession } from '../auth/useSession';
import { useBeanCatalog } from '../beans/useBeanCatalog';
import { combineResources, type Resource } from '../data/resource';
import { useSyncedCollection } from '../data/useSyncedCollection';
import { useTasteAnswers } from './useTasteAnswers';

interface TasteProfileState {
  /** Null for a guest, while loading, and until the questionnaire is answered. */
  profile: TasteProfile | null;
  /** True when a profile exists and the user has not switched it off. */
  isOn: boolean;
  /** Has data once the answers, the ratings and the catalog are all loaded. */
  resource: Resource<TasteProfile | null>;
}

export function useTasteProfile(): TasteProfileState {
  const { userId, user } = useSession();
  const catalog = useBeanCatalog().resource;
  const answers = useTasteAnswers();
  const ratings = useSyncedCollection(BEAN_RATINGS);
  const profile = useAppSelector(selectTasteProfile);

  const areRatingsReady =
    ratings.isComplete || ratings.errorReason !== undefined;
  const isProfileReady =
    userId === null || (answers.data !== undefined && areRatingsReady);

  return {
    profile,
    isOn: profile !== null && user?.tasteProfileOn !== false,
    resource: combineResources(
      [catalog, answers, ratings],
      catalog.data && isProfileReady ? profile : undefined,
    ),
  };
}
