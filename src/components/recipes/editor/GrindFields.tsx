import { memo } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { GRIND_SIZES } from '../../../../domain/recipes/types';
import type { RecipeForm } from '../../../hooks/recipes/recipeFormValues';
import { GrinderField } from '../../brewing/GrinderField';
import { FormTextField } from '../../forms/FormTextField';
import { OptionField } from '../../forms/OptionField';
import { Row } from '../../ui/Row';

function GrindFieldsView({ form: { control } }: { form: RecipeForm }) {
  const { t } = useTranslation('recipes');
  const grinder = useController({ control, name: 'grinder' }).field;
  const grindSize = useController({ control, name: 'grindSize' }).field;

  return (
    <>
      <GrinderField value={grinder.value} onChange={grinder.onChange} />
      <Row gap="md" align="flex-start">
        <OptionField
          label={t('fields.grindSize')}
          options={[
            { value: null, label: t('editor.anyGrind') },
            ...GRIND_SIZES.map(value => ({
              value,
              label: t(`grindSizes.${value}`),
            })),
          ]}
          value={grindSize.value}
          onChange={grindSize.onChange}
          isExpanded
        />
        <FormTextField
          control={control}
          name="grindSetting"
          label={t('fields.grindSetting')}
          autoCorrect={false}
          isExpanded
        />
      </Row>
    </>
  );
}

export const GrindFields = memo(GrindFieldsView);
