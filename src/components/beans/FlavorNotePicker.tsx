import { difference, intersection, union, xor } from 'es-toolkit';
import CheckCheck from 'lucide-react-native/icons/check-check';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  FLAVOR_FAMILIES,
  FLAVOR_NOTES,
  getFamilyNotes,
  getFlavorFamily,
  type FlavorFamily,
  type FlavorNote,
} from '../../../domain/beans/flavorNotes';
import { includesWholeFamily } from '../../../domain/beans/noteSelection';
import { resolveFlavorNote } from '../../../domain/beans/resolveFlavorNote';
import { normalizeSearchText } from '../../../domain/shared/normalizeSearchText';
import { useBeanLabels } from '../../hooks/beans/useBeanLabels';
import { FLAVOR_FAMILY_COLORS } from '../../theme/colors';
import { AppText } from '../ui/AppText';
import { Chip } from '../ui/Chip';
import { ChipRow } from '../ui/ChipRow';
import { NoSearchResults } from '../ui/NoSearchResults';
import { SearchField } from '../ui/SearchField';
import { Stack } from '../ui/Stack';
import { FlavorFamilySection } from './FlavorFamilySection';
import { SelectedNoteChips } from './SelectedNoteChips';

interface FlavorNotePickerProps {
  value: FlavorNote[];
  onChange: (notes: FlavorNote[]) => void;
  /** Without a limit, a whole family can be selected at once. */
  maxCount?: number;
}

/** The flavor wheel by family, with search. It needs a scrolling parent with screen padding. */
export function FlavorNotePicker({
  value,
  onChange,
  maxCount,
}: FlavorNotePickerProps) {
  const { t } = useTranslation('beans');
  const { getFamilyName, getNoteName } = useBeanLabels();
  const [query, setQuery] = useState('');
  const searchText = normalizeSearchText(query);
  const isFull = maxCount !== undefined && value.length >= maxCount;

  function renderNoteChip(note: FlavorNote) {
    const isSelected = value.includes(note);
    return (
      <Chip
        key={note}
        label={getNoteName(note)}
        dotColor={
          searchText ? FLAVOR_FAMILY_COLORS[getFlavorFamily(note)] : undefined
        }
        isSelected={isSelected}
        isDisabled={isFull && !isSelected}
        onPress={() => onChange(xor(value, [note]))}
      />
    );
  }

  function renderFamily(family: FlavorFamily) {
    const notes = getFamilyNotes(family);
    const isWhole = includesWholeFamily(value, family);
    return (
      <FlavorFamilySection
        key={family}
        family={family}
        selectedCount={intersection(notes, value).length}
      >
        {maxCount === undefined && (
          <Chip
            label={t('notePicker.wholeFamily')}
            accessibilityLabel={t('notePicker.wholeFamilyOf', {
              family: getFamilyName(family),
            })}
            icon={CheckCheck}
            isSelected={isWhole}
            onPress={() =>
              onChange(isWhole ? difference(value, notes) : union(value, notes))
            }
          />
        )}
        {notes.map(renderNoteChip)}
      </FlavorFamilySection>
    );
  }

  function renderSearchResults() {
    const synonymNote = resolveFlavorNote(query);
    const matchesQuery = (name: string) =>
      normalizeSearchText(name).includes(searchText);
    const results = FLAVOR_NOTES.filter(
      note =>
        note === synonymNote ||
        matchesQuery(getNoteName(note)) ||
        matchesQuery(getFamilyName(getFlavorFamily(note))),
    );
    return results.length > 0 ? (
      <ChipRow isWrapping>{results.map(renderNoteChip)}</ChipRow>
    ) : (
      <NoSearchResults onClear={() => setQuery('')} />
    );
  }

  return (
    <Stack>
      <SearchField
        value={query}
        onChangeText={setQuery}
        placeholder={t('notePicker.search')}
      />
      {value.length > 0 && !searchText && (
        <SelectedNoteChips value={value} onChange={onChange} />
      )}
      {isFull && (
        <AppText variant="bodySmall" isMuted aria-live="polite">
          {t('notePicker.limit', { limit: maxCount })}
        </AppText>
      )}
      {searchText ? (
        renderSearchResults()
      ) : (
        <Stack gap="sm">{FLAVOR_FAMILIES.map(renderFamily)}</Stack>
      )}
    </Stack>
  );
}
