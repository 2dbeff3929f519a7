import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { BEAN_PROCESSES, ROAST_LEVELS } from '../../../../domain/beans/types';
import { useBeanLabels } from '../../../hooks/beans/useBeanLabels';
import type { BeanForm } from '../../../hooks/business/useBeanEditor';
import { useValidationMessage } from '../../../hooks/forms/useValidationMessage';
import { OriginPickerSheet } from '../../beans/OriginPickerSheet';
import { ChoiceChips } from '../../forms/ChoiceChips';
import { SelectField } from '../../ui/SelectField';

export function BeanOriginFields({ form: { control } }: { form: BeanForm }) {
  const { t } = useTranslation(['beans', 'business']);
  const labels = useBeanLabels();
  const getValidationMessage = useValidationMessage();
  const { field: origin, fieldState: originState } = useController({
    control,
    name: 'origin',
  });
  const { field: process } = useController({ control, name: 'process' });
  const { field: roast } = useController({ control, name: 'roast' });
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  return (
    <>
      <SelectField
        label={t('origin')}
        placeholder={t('business:bean.chooseOrigin')}
        value={origin.value && labels.getOriginName(origin.value)}
        error={getValidationMessage(originState.error, t('origin'))}
        onPress={() => setIsPickerOpen(true)}
      />
      <ChoiceChips
        label={t('process')}
        options={BEAN_PROCESSES}
        getOptionLabel={labels.getProcessName}
        value={process.value}
        onChange={value => process.onChange(value ?? process.value)}
      />
      <ChoiceChips
        label={t('roast')}
        options={ROAST_LEVELS}
        getOptionLabel={labels.getRoastName}
        value={roast.value}
        onChange={value => roast.onChange(value ?? roast.value)}
      />
      <OriginPickerSheet
        isOpen={isPickerOpen}
        onClose={() => setIsPickerOpen(false)}
        value={origin.value}
        onSelect={value => origin.onChange(value ?? origin.value)}
      />
    </>
  );
}
