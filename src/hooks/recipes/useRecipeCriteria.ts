import { useMemo } from 'react';
import type { RecipeCriteria } from '../../../domain/recipes/filterRecipes';
import { useAppSelector } from '../../store/hooks';
import { selectEnabledRecipeFilters } from '../../store/recipes/recipeFiltersSlice';
import { useSession } from '../auth/useSession';
import { useTasteProfile } from '../matching/useTasteProfile';

interface RecipeCriteriaState {
  /** What the user has set up, whether or not its filter is on. */
  availableCriteria: RecipeCriteria;
  activeCriteria: RecipeCriteria;
}

export function useRecipeCriteria(): RecipeCriteriaState {
  const { user } = useSession();
  const { profile, isOn } = useTasteProfile();
  const enabledFilters = useAppSelector(selectEnabledRecipeFilters);
  const gear = user?.gear.length ? user.gear : null;
  const grinder = user?.grinder ?? null;
  const taste = isOn ? profile : null;

  return useMemo(
    () => ({
      availableCriteria: { gear, grinder, taste },
      activeCriteria: {
        gear: enabledFilters.gear ? gear : null,
        grinder: enabledFilters.grinder ? grinder : null,
        taste: enabledFilters.taste ? taste : null,
      },
    }),
    [enabledFilters, gear, grinder, taste],
  );
}
