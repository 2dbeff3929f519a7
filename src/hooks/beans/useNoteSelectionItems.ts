import { useTranslation } from 'react-i18next';
import {
  getFamilyNotes,
  getFlavorFamily,
  type FlavorFamily,
  type FlavorNote,
} from '../../../domain/beans/flavorNotes';
import { groupNoteSelection } from '../../../domain/beans/noteSelection';
import { useBeanLabels } from './useBeanLabels';

interface NoteSelectionItem {
  name: string;
  family: FlavorFamily;
  notes: readonly FlavorNote[];
}

/** Returns one named item for each whole family in `selectedNotes`, and one for each other note. */
export function useNoteSelectionItems(
  selectedNotes: FlavorNote[],
): NoteSelectionItem[] {
  const { t } = useTranslation('beans');
  const { getFamilyName, getNoteName } = useBeanLabels();
  const { wholeFamilies, singleNotes } = groupNoteSelection(selectedNotes);

  return [
    ...wholeFamilies.map(family => ({
      name: t('notePicker.wholeFamilyOf', { family: getFamilyName(family) }),
      family,
      notes: getFamilyNotes(family),
    })),
    ...singleNotes.map(note => ({
      name: getNoteName(note),
      family: getFlavorFamily(note),
      notes: [note],
    })),
  ];
}
