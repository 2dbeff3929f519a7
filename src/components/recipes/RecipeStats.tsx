import { compact } from 'es-toolkit';
import { useTranslation } from 'react-i18next';
import { computeRecipeRatio } from '../../../domain/recipes/recipeAmounts';
import type { Recipe } from '../../../domain/recipes/types';
import { formatDuration } from '../../../domain/shared/formatDuration';
import { useFormatters } from '../../hooks/i18n/useFormatters';
import { useRecipeLabels } from '../../hooks/recipes/useRecipeLabels';
import { StatRow } from '../ui/StatRow';

interface RecipeStatsProps {
  recipe: Recipe;
  /** Omitted from the row when 0. */
  timeS: number;
}

export function RecipeStats({ recipe, timeS }: RecipeStatsProps) {
  const { t } = useTranslation('recipes');
  const { formatGrams, formatRatio } = useFormatters();
  const { getWaterLabel } = useRecipeLabels();

  return (
    <StatRow
      stats={compact([
        { label: t('fields.dose'), value: formatGrams(recipe.doseG) },
        {
          label: getWaterLabel(recipe.method),
          value: formatGrams(recipe.waterG),
        },
        {
          label: t('fields.ratio'),
          value: formatRatio(computeRecipeRatio(recipe)),
        },
        timeS > 0 && { label: t('fields.time'), value: formatDuration(timeS) },
      ])}
    />
  );
}
