import { without } from 'es-toolkit';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { POINTS_BY_KIND } from '../../../../domain/miles/points';
import { RECIPE_VISIBILITIES } from '../../../../domain/recipes/types';
import type { RecipeForm } from '../../../hooks/recipes/recipeFormValues';
import { IconTile } from '../../ui/IconTile';
import { OptionCard } from '../../ui/OptionCard';
import { Stack } from '../../ui/Stack';
import { VISIBILITY_ICONS } from '../recipeIcons';

interface VisibilityFieldProps {
  form: RecipeForm;
  /** A venue has no friends to share with. */
  isForVenue: boolean;
}

export function VisibilityField({
  form: { control },
  isForVenue,
}: VisibilityFieldProps) {
  const { t } = useTranslation('recipes');
  const { field } = useController({ control, name: 'visibility' });
  const visibilities = isForVenue
    ? without(RECIPE_VISIBILITIES, 'friends')
    : RECIPE_VISIBILITIES;

  return (
    <Stack gap="sm" role="radiogroup" aria-label={t('fields.visibility')}>
      {visibilities.map(visibility => (
        <OptionCard
          key={visibility}
          title={t(`visibilities.${visibility}`)}
          subtitle={t(`visibilityHints.${visibility}`, {
            miles: POINTS_BY_KIND.recipe,
          })}
          leading={
            <IconTile icon={VISIBILITY_ICONS[visibility]} tone="primary" />
          }
          isSelected={field.value === visibility}
          onPress={() => field.onChange(visibility)}
        />
      ))}
    </Stack>
  );
}
