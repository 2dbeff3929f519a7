import { memo } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { TASTE_TAGS } from '../../../../domain/recipes/types';
import type { RecipeForm } from '../../../hooks/recipes/recipeFormValues';
import { MultiChoiceChips } from '../../forms/MultiChoiceChips';

function TasteTagFieldView({ form: { control } }: { form: RecipeForm }) {
  const { t } = useTranslation('recipes');
  const { field } = useController({ control, name: 'tasteTags' });

  return (
    <MultiChoiceChips
      label={t('fields.tasteTags')}
      options={TASTE_TAGS}
      getOptionLabel={tag => t(`tasteTags.${tag}`)}
      value={field.value}
      onChange={field.onChange}
    />
  );
}

export const TasteTagField = memo(TasteTagFieldView);
