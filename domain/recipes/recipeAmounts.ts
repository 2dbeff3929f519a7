import { round, sumBy } from 'es-toolkit';
import { computeBrewRatio } from '../brewing/brewRatio';
import { DOSE_RANGE_G, WATER_RANGE_G } from '../shared/limits';
import type { Recipe, RecipeContent, RecipeStep } from './types';

type RecipeAmounts = Pick<RecipeContent, 'doseG' | 'waterG'>;

/** Coffee scales resolve 0.1 g. */
const WEIGHT_DECIMAL_COUNT = 1;
const WEIGHT_STEPS_PER_GRAM = 10 ** WEIGHT_DECIMAL_COUNT;

export function roundWeight(weightG: number): number {
  return round(weightG, WEIGHT_DECIMAL_COUNT);
}

export function computeRecipeRatio({ doseG, waterG }: RecipeAmounts): number {
  return computeBrewRatio({ doseG, yieldG: waterG });
}

export function isTimedStep(step: RecipeStep): boolean {
  return step.seconds > 0;
}

export function computeTotalSeconds(steps: readonly RecipeStep[]): number {
  return sumBy(steps, step => step.seconds);
}

/** Scales the water and each water target to `doseG`. Text, temperature and times are unchanged. */
export function scaleRecipe(recipe: Recipe, doseG: number): Recipe {
  const scaleWeight = (weightG: number) =>
    roundWeight((weightG * doseG) / recipe.doseG);
  return {
    ...recipe,
    doseG,
    waterG: scaleWeight(recipe.waterG),
    steps: recipe.steps.map(step => ({
      ...step,
      waterTargetG:
        step.waterTargetG === null ? null : scaleWeight(step.waterTargetG),
    })),
  };
}

/** Returns the doses at which the scaled water also stays within its limits. */
export function getScalableDoseRange({ doseG, waterG }: RecipeAmounts) {
  const computeDoseSteps = (limitG: number) =>
    (limitG * doseG * WEIGHT_STEPS_PER_GRAM) / waterG;
  return {
    min: Math.max(
      DOSE_RANGE_G.min,
      Math.ceil(computeDoseSteps(WATER_RANGE_G.min)) / WEIGHT_STEPS_PER_GRAM,
    ),
    max: Math.min(
      DOSE_RANGE_G.max,
      Math.floor(computeDoseSteps(WATER_RANGE_G.max)) / WEIGHT_STEPS_PER_GRAM,
    ),
  };
}
