import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { buildStarterRecipes } from '../../../domain/recipes/starterRecipes';
import type { Recipe } from '../../../domain/recipes/types';

/** Returns the bundled recipes in the active language. */
export function useStarterRecipes(): Recipe[] {
  const { t } = useTranslation('starterRecipes');
  return useMemo(
    () => buildStarterRecipes(key => t(key, { returnObjects: true })),
    [t],
  );
}
