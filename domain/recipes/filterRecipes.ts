import { memoize, uniq } from 'es-toolkit';
import { NEUTRAL_INTENSITY } from '../beans/types';
import { METHODS_BY_BREWER, type Brewer } from '../brewing/brewers';
import type { BrewMethod } from '../brewing/brewMethods';
import { normalizeGrinderName } from '../brewing/grinders';
import type { TasteAnswers } from '../matching/types';
import type { AuthorType, Recipe, TasteTag } from './types';

type TastePreferences = Pick<
  TasteAnswers,
  'acidity' | 'body' | 'sweetness' | 'roast'
>;

/** A null criterion does not filter. */
export interface RecipeCriteria {
  gear: readonly Brewer[] | null;
  grinder: string | null;
  taste: TastePreferences | null;
}

export type RecipeFilterName = keyof RecipeCriteria;

const ROAST_INDEXES = { light: 0, medium: 1, dark: 2 };
const AUTHOR_TYPE_RANKS: Record<AuthorType, number> = {
  champion: 0,
  roaster: 1,
  starter: 2,
  community: 3,
};

export function listGearMethods(gear: readonly Brewer[]): BrewMethod[] {
  return uniq(gear.flatMap(brewer => METHODS_BY_BREWER[brewer]));
}

/** Weighs each tag: 1 when it agrees with `taste`, -1 when it contradicts it, otherwise 0. */
function computeTagWeights(taste: TastePreferences): Record<TasteTag, number> {
  const acidity = Math.sign(taste.acidity - NEUTRAL_INTENSITY);
  const body = Math.sign(taste.body - NEUTRAL_INTENSITY);
  const computeRoastWeight = (roastIndex: number) =>
    1 - Math.abs(roastIndex - ROAST_INDEXES[taste.roast]);
  return {
    bright: acidity,
    balanced: acidity === 0 ? 1 : 0,
    mellow: -acidity,
    sweet: Math.sign(taste.sweetness - NEUTRAL_INTENSITY),
    delicate: -body,
    fullBodied: body,
    lightRoast: computeRoastWeight(ROAST_INDEXES.light),
    mediumRoast: computeRoastWeight(ROAST_INDEXES.medium),
    darkRoast: computeRoastWeight(ROAST_INDEXES.dark),
  };
}

function createTasteScorer(
  taste: TastePreferences | null,
): (recipe: Recipe) => number {
  if (!taste) {
    return () => 0;
  }
  const tagWeights = computeTagWeights(taste);
  return recipe =>
    recipe.tasteTags.reduce((score, tag) => score + tagWeights[tag], 0);
}

function createGearPredicate(
  gear: readonly Brewer[] | null,
): (recipe: Recipe) => boolean {
  if (!gear) {
    return () => true;
  }
  const methods = listGearMethods(gear);
  return recipe =>
    recipe.gear.length > 0
      ? recipe.gear.some(brewer => gear.includes(brewer))
      : methods.includes(recipe.method);
}

function createGrinderPredicate(
  grinder: string | null,
): (recipe: Recipe) => boolean {
  if (grinder === null) {
    return () => true;
  }
  const normalizeName = memoize(normalizeGrinderName);
  const expectedName = normalizeName(grinder);
  return recipe =>
    recipe.grinder === null || normalizeName(recipe.grinder) === expectedName;
}

/** Returns the recipes that meet `criteria`, ordered by taste score, author type and recency. */
export function filterRecipes(
  recipes: readonly Recipe[],
  criteria: RecipeCriteria,
): Recipe[] {
  const computeTasteScore = createTasteScorer(criteria.taste);
  return recipes
    .filter(createGearPredicate(criteria.gear))
    .filter(createGrinderPredicate(criteria.grinder))
    .map(recipe => ({
      recipe,
      score: computeTasteScore(recipe),
      rank: AUTHOR_TYPE_RANKS[recipe.authorType],
    }))
    .filter(({ score }) => score >= 0)
    .sort(
      (first, second) =>
        second.score - first.score ||
        first.rank - second.rank ||
        second.recipe.createdAt - first.recipe.createdAt,
    )
    .map(({ recipe }) => recipe);
}
