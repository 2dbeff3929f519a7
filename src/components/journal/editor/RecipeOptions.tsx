import { useTranslation } from 'react-i18next';
import type { BrewMethod } from '../../../../domain/brewing/brewMethods';
import type { Recipe } from '../../../../domain/recipes/types';
import { useFormatters } from '../../../hooks/i18n/useFormatters';
import { useMethodRecipes } from '../../../hooks/journal/useMethodRecipes';
import { joinDetails } from '../../../utils/joinDetails';
import { BrewMethodTile } from '../../artwork/BrewMethodTile';
import { OptionRow } from '../../ui/OptionRow';

interface RecipeOptionsProps {
  method: BrewMethod;
  selectedRecipeId: string | null;
  onSelect: (recipe: Recipe | null) => void;
}

export function RecipeOptions({
  method,
  selectedRecipeId,
  onSelect,
}: RecipeOptionsProps) {
  const { t } = useTranslation('journal');
  const { formatGrams } = useFormatters();
  const recipes = useMethodRecipes(method);
  return (
    <>
      <OptionRow
        label={t('editor.noRecipe')}
        isSelected={selectedRecipeId === null}
        onPress={() => onSelect(null)}
      />
      {recipes.map(recipe => (
        <OptionRow
          key={recipe.id}
          label={recipe.title}
          subtitle={joinDetails(
            recipe.authorName,
            formatGrams(recipe.doseG),
            formatGrams(recipe.waterG),
          )}
          leading={<BrewMethodTile method={method} size={36} />}
          isSelected={recipe.id === selectedRecipeId}
          onPress={() => onSelect(recipe)}
        />
      ))}
    </>
  );
}
