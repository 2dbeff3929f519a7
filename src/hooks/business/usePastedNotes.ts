import { difference, union } from 'es-toolkit';
import { useMemo, useState } from 'react';
import {
  FLAVOR_NOTES,
  type FlavorNote,
} from '../../../domain/beans/flavorNotes';
import { resolveNoteList } from '../../../domain/business/resolveNoteList';
import { normalizeSearchText } from '../../../domain/shared/normalizeSearchText';
import { useBeanLabels } from '../beans/useBeanLabels';
import { useFormatters } from '../i18n/useFormatters';

/** Holds the text of a notes field, and adds to or removes from `notes` as the text changes. */
export function usePastedNotes(
  notes: FlavorNote[],
  onChange: (notes: FlavorNote[]) => void,
) {
  const { getNoteName } = useBeanLabels();
  const { formatList } = useFormatters();
  const [text, setText] = useState('');

  const vocabulary = useMemo(
    () => ({
      notesByName: new Map(
        FLAVOR_NOTES.map(note => [
          normalizeSearchText(getNoteName(note)),
          note,
        ]),
      ),
      conjunction: formatList(['1', '2']).slice(1, -1),
    }),
    [formatList, getNoteName],
  );
  const { notes: typedNotes, unknownPhrases } = resolveNoteList(
    text,
    vocabulary,
  );

  function changeText(nextText: string): void {
    const nextNotes = resolveNoteList(nextText, vocabulary).notes;
    const erasedNotes = difference(typedNotes, nextNotes);
    const addedNotes = difference(nextNotes, typedNotes);
    setText(nextText);
    onChange(union(difference(notes, erasedNotes), addedNotes));
  }

  return { text, changeText, unknownPhrases };
}
