import BookOpen from 'lucide-react-native/icons/book-open';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { Recipe } from '../../../../domain/recipes/types';
import type { BrewForm } from '../../../hooks/journal/useBrewForm';
import { IconTile } from '../../ui/IconTile';
import { SelectField } from '../../ui/SelectField';
import { Sheet } from '../../ui/Sheet';
import { RecipeOptions } from './RecipeOptions';

interface RecipeFieldProps {
  form: BrewForm;
  onSelect: (recipe: Recipe | null) => void;
}

export function RecipeField({ form, onSelect }: RecipeFieldProps) {
  const { t } = useTranslation('journal');
  const [isOpen, setIsOpen] = useState(false);
  const [method, recipeId, recipeTitle] = useWatch({
    control: form.control,
    name: ['method', 'recipeId', 'recipeTitle'],
  });
  return (
    <>
      <SelectField
        label={t('fields.recipeTitle')}
        value={recipeTitle}
        placeholder={t('editor.noRecipe')}
        leading={<IconTile icon={BookOpen} tone="neutral" size={32} />}
        onPress={() => setIsOpen(true)}
      />
      <Sheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title={t('fields.recipeTitle')}
        gap="none"
      >
        <RecipeOptions
          method={method}
          selectedRecipeId={recipeId}
          onSelect={recipe => {
            onSelect(recipe);
            setIsOpen(false);
          }}
        />
      </Sheet>
    </>
  );
}
