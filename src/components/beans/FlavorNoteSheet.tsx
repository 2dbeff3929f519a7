import { useTranslation } from 'react-i18next';
import type { FlavorNote } from '../../../domain/beans/flavorNotes';
import { MAX_BEAN_NOTE_COUNT } from '../../../domain/beans/types';
import { Button } from '../ui/Button';
import { Sheet } from '../ui/Sheet';
import { FlavorNotePicker } from './FlavorNotePicker';

interface FlavorNoteSheetProps {
  isOpen: boolean;
  onClose: () => void;
  value: FlavorNote[];
  onChange: (notes: FlavorNote[]) => void;
}

/** Edits the notes of one bean. */
export function FlavorNoteSheet({
  isOpen,
  onClose,
  value,
  onChange,
}: FlavorNoteSheetProps) {
  const { t } = useTranslation(['beans', 'common']);

  return (
    <Sheet
      isTall
      isOpen={isOpen}
      onClose={onClose}
      title={t('notes')}
      footer={<Button label={t('common:done')} onPress={onClose} />}
    >
      <FlavorNotePicker
        value={value}
        onChange={onChange}
        maxCount={MAX_BEAN_NOTE_COUNT}
      />
    </Sheet>
  );
}
