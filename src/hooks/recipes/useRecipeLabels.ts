import { compact } from 'es-toolkit';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import type { BrewMethod } from '../../../domain/brewing/brewMethods';
import {
  computeTotalSeconds,
  isTimedStep,
} from '../../../domain/recipes/recipeAmounts';
import type { RecipeContent, RecipeStep } from '../../../domain/recipes/types';
import { formatDuration } from '../../../domain/shared/formatDuration';
import { joinDetails } from '../../utils/joinDetails';
import { useFormatters } from '../i18n/useFormatters';

export function useRecipeLabels() {
  const { t } = useTranslation(['recipes', 'brewing']);
  const { formatGrams, formatCelsius } = useFormatters();

  return useMemo(() => {
    function formatAmounts({ doseG, waterG, steps }: RecipeContent): string {
      const totalSeconds = computeTotalSeconds(steps);
      return joinDetails(
        formatGrams(doseG),
        formatGrams(waterG),
        totalSeconds > 0 && formatDuration(totalSeconds),
      );
    }

    /** Returns null for a step without a water target. */
    function formatWaterTarget(
      { waterTargetG }: RecipeStep,
      method: BrewMethod,
    ): string | null {
      if (waterTargetG === null) {
        return null;
      }
      return t(method === 'espresso' ? 'steps.stopAt' : 'steps.pourTo', {
        weight: formatGrams(waterTargetG),
      });
    }

    /** The whole recipe as plain text. */
    function formatRecipeText(recipe: RecipeContent): string {
      const parameters = joinDetails(
        t(`brewing:methods.${recipe.method}`),
        formatAmounts(recipe),
        recipe.waterTemperatureC !== null &&
          formatCelsius(recipe.waterTemperatureC),
        recipe.grindSize && t(`grindSizes.${recipe.grindSize}`),
        recipe.grinder,
        recipe.grindSetting,
      );
      const stepLines = recipe.steps.map((step, index) => {
        const details = [
          step.text,
          formatWaterTarget(step, recipe.method),
          isTimedStep(step) && formatDuration(step.seconds),
        ];
        return `${index + 1}. ${joinDetails(...details)}`;
      });
      return compact([
        recipe.title,
        parameters,
        recipe.description,
        ...stepLines,
      ]).join('\n');
    }

    return {
      formatAmounts,
      formatWaterTarget,
      formatRecipeText,
      formatStepDuration: (step: RecipeStep) =>
        isTimedStep(step) ? formatDuration(step.seconds) : t('steps.untimed'),
      getWaterLabel: (method: BrewMethod) =>
        t(method === 'espresso' ? 'fields.yield' : 'fields.water'),
    };
  }, [t, formatGrams, formatCelsius]);
}
