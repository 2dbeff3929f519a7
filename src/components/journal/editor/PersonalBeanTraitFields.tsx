import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { BEAN_PROCESSES, ROAST_LEVELS } from '../../../../domain/beans/types';
import { useBeanLabels } from '../../../hooks/beans/useBeanLabels';
import type { PersonalBeanFormState } from '../../../hooks/journal/usePersonalBeanEditor';
import { joinDetails } from '../../../utils/joinDetails';
import { FlavorNoteSheet } from '../../beans/FlavorNoteSheet';
import { OriginPickerSheet } from '../../beans/OriginPickerSheet';
import { ChoiceChips } from '../../forms/ChoiceChips';
import { SelectField } from '../../ui/SelectField';

export function PersonalBeanTraitFields({
  form: { control },
}: {
  form: PersonalBeanFormState;
}) {
  const { t } = useTranslation(['beans', 'journal']);
  const { getOriginName, getProcessName, getRoastName, getNoteName } =
    useBeanLabels();
  const [openPicker, setOpenPicker] = useState<'origin' | 'notes' | null>(null);
  const origin = useController({ control, name: 'origin' }).field;
  const process = useController({ control, name: 'process' }).field;
  const roast = useController({ control, name: 'roast' }).field;
  const notes = useController({ control, name: 'notes' }).field;
  const closePicker = () => setOpenPicker(null);

  return (
    <>
      <SelectField
        label={t('origin')}
        value={origin.value && getOriginName(origin.value)}
        placeholder={t('journal:editor.optional')}
        onPress={() => setOpenPicker('origin')}
      />
      <ChoiceChips
        label={t('process')}
        options={BEAN_PROCESSES}
        getOptionLabel={getProcessName}
        value={process.value}
        onChange={process.onChange}
      />
      <ChoiceChips
        label={t('roast')}
        options={ROAST_LEVELS}
        getOptionLabel={getRoastName}
        value={roast.value}
        onChange={roast.onChange}
      />
      <SelectField
        label={t('notes')}
        value={joinDetails(...notes.value.map(getNoteName))}
        placeholder={t('journal:editor.optional')}
        onPress={() => setOpenPicker('notes')}
      />
      <OriginPickerSheet
        isOpen={openPicker === 'origin'}
        onClose={closePicker}
        value={origin.value}
        onSelect={origin.onChange}
      />
      <FlavorNoteSheet
        isOpen={openPicker === 'notes'}
        onClose={closePicker}
        value={notes.value}
        onChange={notes.onChange}
      />
    </>
  );
}
