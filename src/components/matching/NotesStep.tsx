import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  NOTE_LIST_NAMES,
  replaceNoteList,
  type NoteListName,
  type NoteLists,
} from '../../../domain/matching/questionnaire';
import { FlavorNotePicker } from '../beans/FlavorNotePicker';
import { SegmentedControl } from '../ui/SegmentedControl';
import { Stack } from '../ui/Stack';
import { NOTE_LIST_ICONS } from './noteListIcons';

interface NotesStepProps {
  value: NoteLists;
  onChange: (lists: NoteLists) => void;
}

export function NotesStep({ value, onChange }: NotesStepProps) {
  const { t } = useTranslation('matching');
  const [listName, setListName] = useState<NoteListName>('excludedNotes');

  return (
    <Stack>
      <SegmentedControl
        options={NOTE_LIST_NAMES.map(name => ({
          value: name,
          label: t(`questionnaire.notes.${name}`),
          icon: NOTE_LIST_ICONS[name],
        }))}
        value={listName}
        onChange={setListName}
      />
      <FlavorNotePicker
        value={value[listName]}
        onChange={notes => onChange(replaceNoteList(value, listName, notes))}
      />
    </Stack>
  );
}
