import { clamp } from 'es-toolkit';
import { useState } from 'react';
import { object } from 'yup';
import {
  getScalableDoseRange,
  scaleRecipe,
} from '../../../domain/recipes/recipeAmounts';
import type { Recipe } from '../../../domain/recipes/types';
import { createDecimalSchema } from '../../../domain/shared/fieldSchemas';
import { useSchemaForm } from '../forms/useSchemaForm';
import { useFormatters } from '../i18n/useFormatters';

export type RecipeScaling = ReturnType<typeof useScaledRecipe>;

/** Scales `recipe` to the last valid dose that the user entered. */
export function useScaledRecipe(recipe: Recipe) {
  const { formatInputNumber } = useFormatters();
  const [doseG, setDoseG] = useState(recipe.doseG);
  const doseRange = getScalableDoseRange(recipe);
  const form = useSchemaForm(
    object({ doseG: createDecimalSchema(doseRange) }),
    { doseG: formatInputNumber(recipe.doseG) },
  );
  const applyTypedDose = form.handleSubmit(values => setDoseG(values.doseG));

  function changeDose(newDoseG: number): Promise<unknown> {
    form.setValue(
      'doseG',
      formatInputNumber(clamp(newDoseG, doseRange.min, doseRange.max)),
    );
    return applyTypedDose();
  }

  return {
    scaledRecipe: scaleRecipe(recipe, doseG),
    originalDoseG: recipe.doseG,
    form,
    applyTypedDose,
    changeDose,
  };
}
