import type { UseFormReturn } from 'react-hook-form';
import {
  computeRecipeRatio,
  isTimedStep,
} from '../../../domain/recipes/recipeAmounts';
import type { RecipeContent, RecipeStep } from '../../../domain/recipes/types';
import { formatDuration } from '../../../domain/shared/formatDuration';

type NumberFieldName = 'doseG' | 'waterG' | 'waterTemperatureC';

/** A recipe with its numbers as typed. `ratio` is an input only; it is not stored. */
export type RecipeFormValues = Omit<RecipeContent, NumberFieldName | 'steps'> &
  Record<NumberFieldName | 'ratio', string> & {
    steps: Record<keyof RecipeStep, string>[];
  };

export type RecipeForm = UseFormReturn<
  RecipeFormValues,
  unknown,
  RecipeContent
>;

export const DEFAULT_RECIPE_CONTENT: RecipeContent = {
  title: '',
  description: '',
  method: 'v60',
  gear: [],
  grinder: null,
  grindSize: null,
  grindSetting: '',
  doseG: 15,
  waterG: 250,
  waterTemperatureC: null,
  steps: [{ text: '', seconds: 0, waterTargetG: null }],
  tasteTags: [],
  visibility: 'private',
};

export function buildRecipeFormValues(
  content: RecipeContent,
  formatNumber: (value: number | null) => string,
): RecipeFormValues {
  return {
    ...content,
    doseG: formatNumber(content.doseG),
    waterG: formatNumber(content.waterG),
    ratio: formatNumber(computeRecipeRatio(content)),
    waterTemperatureC: formatNumber(content.waterTemperatureC),
    steps: content.steps.map(step => ({
      text: step.text,
      seconds: isTimedStep(step) ? formatDuration(step.seconds) : '',
      waterTargetG: formatNumber(step.waterTargetG),
    })),
  };
}
