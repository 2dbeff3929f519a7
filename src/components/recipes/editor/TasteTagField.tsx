import { xor } from 'es-toolkit';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { TASTE_TAGS } from '../../../../domain/recipes/types';
import type { RecipeForm } from '../../../hooks/recipes/recipeFormValues';
import { Chip } from '../../ui/Chip';
import { ChipRow } from '../../ui/ChipRow';
import { Field } from '../../ui/Field';

export function TasteTagField({ form: { control } }: { form: RecipeForm }) {
  const { t } = useTranslation('recipes');
  const { field } = useController({ control, name: 'tasteTags' });

  return (
    <Field label={t('fields.tasteTags')}>
      <ChipRow isWrapping>
        {TASTE_TAGS.map(tag => (
          <Chip
            key={tag}
            label={t(`tasteTags.${tag}`)}
            isSelected={field.value.includes(tag)}
            onPress={() => field.onChange(xor(field.value, [tag]))}
          />
        ))}
      </ChipRow>
    </Field>
  );
}
