import { difference } from 'es-toolkit';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import type { FlavorNote } from '../../../domain/beans/flavorNotes';
import { useNoteSelectionItems } from '../../hooks/beans/useNoteSelectionItems';
import { Chip } from '../ui/Chip';
import { ChipRow } from '../ui/ChipRow';

interface SelectedNoteChipsProps {
  value: FlavorNote[];
  onChange: (notes: FlavorNote[]) => void;
}

/** One removable chip for each selected note or whole family. */
export function SelectedNoteChips({ value, onChange }: SelectedNoteChipsProps) {
  const { t } = useTranslation('beans');
  const items = useNoteSelectionItems(value);

  return (
    <ChipRow>
      {items.map(({ name, notes }) => (
        <Chip
          key={notes.join()}
          label={name}
          accessibilityLabel={t('notePicker.remove', { name })}
          trailingIcon={X}
          isSelected
          onPress={() => onChange(difference(value, notes))}
        />
      ))}
    </ChipRow>
  );
}
