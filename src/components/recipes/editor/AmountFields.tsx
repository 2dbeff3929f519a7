import { memo } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { RecipeForm } from '../../../hooks/recipes/recipeFormValues';
import { useLinkedAmounts } from '../../../hooks/recipes/useLinkedAmounts';
import { useRecipeLabels } from '../../../hooks/recipes/useRecipeLabels';
import { GramsField } from '../../brewing/GramsField';
import { FormTextField } from '../../forms/FormTextField';
import { Row } from '../../ui/Row';

function AmountFieldsView({ form }: { form: RecipeForm }) {
  const { t } = useTranslation(['recipes', 'journal']);
  const { getWaterLabel } = useRecipeLabels();
  const { control } = form;
  const method = useWatch({ control, name: 'method' });
  const amounts = useLinkedAmounts(form);

  return (
    <>
      <Row gap="md" align="flex-start">
        <GramsField
          control={control}
          name="doseG"
          label={t('fields.dose')}
          onFocus={amounts.captureBaseline}
          onChangeText={amounts.handleDoseChange}
        />
        <GramsField
          control={control}
          name="waterG"
          label={getWaterLabel(method)}
          onFocus={amounts.captureBaseline}
          onChangeText={amounts.handleWaterChange}
        />
      </Row>
      <Row gap="md" align="flex-start">
        <FormTextField
          control={control}
          name="ratio"
          label={t('fields.ratio')}
          prefix="1:"
          keyboardType="decimal-pad"
          selectTextOnFocus
          isExpanded
          onFocus={amounts.captureBaseline}
          onChangeText={amounts.handleRatioChange}
          onEndEditing={amounts.updateRatio}
        />
        <FormTextField
          control={control}
          name="waterTemperatureC"
          label={t('fields.temperature')}
          suffix={t('journal:editor.celsiusUnit')}
          keyboardType="decimal-pad"
          isExpanded
        />
      </Row>
    </>
  );
}

export const AmountFields = memo(AmountFieldsView);
