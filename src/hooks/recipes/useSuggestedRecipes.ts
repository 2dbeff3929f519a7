import { union, uniqBy } from 'es-toolkit';
import { useMemo } from 'react';
import { filterRecipes } from '../../../domain/recipes/filterRecipes';
import { useRecipeCriteria } from './useRecipeCriteria';
import { useRecipeFeed } from './useRecipeFeed';

const SUGGESTION_COUNT = 4;

/** Selects the best recipes for the user's filters, preferring one per method. */
export function useSuggestedRecipes() {
  const { activeCriteria } = useRecipeCriteria();
  const candidates = useRecipeFeed(activeCriteria.gear).resource.data;
  const recipes = useMemo(() => {
    const rankedRecipes = filterRecipes(candidates, activeCriteria);
    return union(
      uniqBy(rankedRecipes, recipe => recipe.method),
      rankedRecipes,
    ).slice(0, SUGGESTION_COUNT);
  }, [candidates, activeCriteria]);

  return { recipes, isForGear: activeCriteria.gear !== null };
}
