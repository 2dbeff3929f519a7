import Scale from 'lucide-react-native/icons/scale';
import { memo } from 'react';
import { Controller, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { computeBrewRatio } from '../../../../domain/brewing/brewRatio';
import { brewAmountsSchema } from '../../../../domain/journal/schemas';
import { useFormatters } from '../../../hooks/i18n/useFormatters';
import type { BrewForm } from '../../../hooks/journal/useBrewForm';
import { useBrewLabels } from '../../../hooks/journal/useBrewLabels';
import { SPACING } from '../../../theme/metrics';
import { GramsField } from '../../brewing/GramsField';
import { GrinderField } from '../../brewing/GrinderField';
import { FormTextField } from '../../forms/FormTextField';
import { AppText } from '../../ui/AppText';
import { Row } from '../../ui/Row';
import { Tag } from '../../ui/Tag';

function BrewParameterFieldsView({ form: { control } }: { form: BrewForm }) {
  const { t } = useTranslation('journal');
  const { formatRatio } = useFormatters();
  const { getFieldLabel } = useBrewLabels();
  const [method, doseG, yieldG] = useWatch({
    control,
    name: ['method', 'doseG', 'yieldG'],
  });
  const amounts =
    brewAmountsSchema.isValidSync({ doseG, yieldG }) &&
    brewAmountsSchema.cast({ doseG, yieldG });
  const fieldProps = {
    control,
    isExpanded: true,
    selectTextOnFocus: true,
    autoCorrect: false,
  };

  return (
    <>
      <Row justify="space-between" isWrapping style={styles.heading}>
        <AppText variant="titleLarge" role="heading">
          {t('editor.parametersTitle')}
        </AppText>
        {amounts && (
          <Tag
            icon={Scale}
            tone="secondary"
            label={t('editor.ratio', {
              ratio: formatRatio(computeBrewRatio(amounts)),
            })}
          />
        )}
      </Row>
      <Row gap="md" align="flex-start">
        <GramsField control={control} name="doseG" label={t('fields.doseG')} />
        <GramsField
          control={control}
          name="yieldG"
          label={getFieldLabel('yieldG', method)}
        />
      </Row>
      <Row gap="md" align="flex-start">
        <FormTextField
          {...fieldProps}
          name="timeS"
          label={t('fields.timeS')}
          placeholder={t('editor.timeFormat')}
          keyboardType="numbers-and-punctuation"
        />
        <FormTextField
          {...fieldProps}
          name="waterTemperatureC"
          label={t('fields.waterTemperatureC')}
          suffix={t('editor.celsiusUnit')}
          keyboardType="decimal-pad"
        />
      </Row>
      <FormTextField
        control={control}
        name="grindSetting"
        label={t('fields.grindSetting')}
        placeholder={t('editor.grindExample')}
        autoCapitalize="none"
        autoCorrect={false}
      />
      <Controller
        control={control}
        name="grinder"
        render={({ field }) => (
          <GrinderField value={field.value} onChange={field.onChange} />
        )}
      />
    </>
  );
}

export const BrewParameterFields = memo(BrewParameterFieldsView);

const styles = StyleSheet.create({ heading: { paddingTop: SPACING.sm } });
