import type { ComponentProps } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormTextField } from '../forms/FormTextField';

/** A form field for a weight, which takes an equal share of a `Row`. */
export function GramsField<Values extends FieldValues, Parsed>(
  props: ComponentProps<typeof FormTextField<Values, Parsed>>,
) {
  const { t } = useTranslation('journal');
  return (
    <FormTextField
      keyboardType="decimal-pad"
      suffix={t('editor.gramUnit')}
      selectTextOnFocus
      isExpanded
      {...props}
    />
  );
}
