import { useRef } from 'react';
import {
  computeRecipeRatio,
  roundWeight,
} from '../../../domain/recipes/recipeAmounts';
import { parseDecimal } from '../../../domain/shared/parseDecimal';
import { useFormatters } from '../i18n/useFormatters';
import type { RecipeForm, RecipeFormValues } from './recipeFormValues';

const RATIO_PREFIX = /^\s*[1１]\s*[:：]/;

/** Unreadable and non-positive amounts become 0. */
function parseAmount(text: string): number {
  return Math.max(0, parseDecimal(text) ?? 0);
}

function parseAmounts({ doseG, waterG, ratio, steps }: RecipeFormValues) {
  return {
    doseG: parseAmount(doseG),
    waterG: parseAmount(waterG),
    ratio: parseAmount(ratio),
    targetsG: steps.map(step => parseAmount(step.waterTargetG)),
  };
}

/**
 * Links dose, water and ratio. Each keystroke is computed from the amounts at the time the field
 * was focused, so intermediate text accumulates no rounding error.
 */
export function useLinkedAmounts(form: RecipeForm) {
  const { formatInputNumber } = useFormatters();
  const baselineRef = useRef(parseAmounts(form.getValues()));

  function setAmount(
    name: 'waterG' | 'ratio' | `steps.${number}.waterTargetG`,
    value: number,
  ): void {
    form.setValue(name, formatInputNumber(value), {
      shouldDirty: true,
      shouldValidate: form.getFieldState(name).invalid,
    });
  }

  /** Targets follow the water only when they ended at the previous total. */
  function scaleWaterTargets(waterG: number): void {
    const baseline = baselineRef.current;
    if (Math.max(...baseline.targetsG) !== baseline.waterG) {
      return;
    }
    baseline.targetsG.forEach((targetG, index) => {
      if (targetG > 0) {
        setAmount(
          `steps.${index}.waterTargetG`,
          roundWeight((targetG * waterG) / baseline.waterG),
        );
      }
    });
  }

  function setWater(waterG: number): void {
    if (waterG > 0) {
      setAmount('waterG', roundWeight(waterG));
      scaleWaterTargets(roundWeight(waterG));
    }
  }

  function updateRatio(): void {
    const amounts = parseAmounts(form.getValues());
    if (amounts.doseG > 0 && amounts.waterG > 0) {
      setAmount('ratio', computeRecipeRatio(amounts));
    }
  }

  return {
    updateRatio,
    captureBaseline(): void {
      baselineRef.current = parseAmounts(form.getValues());
    },
    handleDoseChange(text: string): void {
      const { doseG, waterG, ratio } = baselineRef.current;
      const exactRatio = doseG > 0 && waterG > 0 ? waterG / doseG : ratio;
      setWater(parseAmount(text) * exactRatio);
    },
    handleWaterChange(text: string): void {
      updateRatio();
      scaleWaterTargets(parseAmount(text) || baselineRef.current.waterG);
    },
    handleRatioChange(text: string): void {
      const ratio = parseAmount(text.replace(RATIO_PREFIX, ''));
      setWater(parseAmount(form.getValues('doseG')) * ratio);
    },
  };
}
