import Flower2 from 'lucide-react-native/icons/flower-2';
import Info from 'lucide-react-native/icons/info';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { BeanForm } from '../../../hooks/business/useBeanEditor';
import { usePastedNotes } from '../../../hooks/business/usePastedNotes';
import { useValidationMessage } from '../../../hooks/forms/useValidationMessage';
import { useFormatters } from '../../../hooks/i18n/useFormatters';
import { FlavorNoteSheet } from '../../beans/FlavorNoteSheet';
import { SelectedNoteChips } from '../../beans/SelectedNoteChips';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { Stack } from '../../ui/Stack';
import { TextField } from '../../ui/TextField';

export function BeanNotesField({ form }: { form: BeanForm }) {
  const { t } = useTranslation(['business', 'beans']);
  const { formatList } = useFormatters();
  const getValidationMessage = useValidationMessage();
  const { field, fieldState } = useController({
    control: form.control,
    name: 'notes',
  });
  const { text, changeText, unknownPhrases } = usePastedNotes(
    field.value,
    field.onChange,
  );
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const label = t('beans:notes');

  return (
    <Stack>
      <TextField
        label={label}
        hint={t('bean.notesHint')}
        error={getValidationMessage(fieldState.error, label)}
        autoCapitalize="none"
        value={text}
        onChangeText={changeText}
      />
      {field.value.length > 0 && (
        <SelectedNoteChips value={field.value} onChange={field.onChange} />
      )}
      {unknownPhrases.length > 0 && (
        <Banner
          tone="secondary"
          icon={Info}
          message={t('bean.unknownNotes', {
            notes: formatList(unknownPhrases),
          })}
        />
      )}
      <Button
        variant="outlined"
        size="small"
        icon={Flower2}
        label={t('bean.pickNotes')}
        onPress={() => setIsPickerOpen(true)}
      />
      <FlavorNoteSheet
        isOpen={isPickerOpen}
        onClose={() => setIsPickerOpen(false)}
        value={field.value}
        onChange={field.onChange}
      />
    </Stack>
  );
}
