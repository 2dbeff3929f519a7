import { compact, union } from 'es-toolkit';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  GRINDERS,
  normalizeGrinderName,
} from '../../../domain/brewing/grinders';
import { MAX_TITLE_LENGTH } from '../../../domain/shared/limits';
import { ErrorBanner } from '../shell/ErrorBanner';
import { OptionRow } from '../ui/OptionRow';
import { SearchField } from '../ui/SearchField';
import { Sheet } from '../ui/Sheet';

interface GrinderPickerSheetProps {
  isOpen: boolean;
  onClose: () => void;
  value: string | null;
  /** The sheet calls `onClose` itself. */
  onSelect: (grinder: string | null) => void;
}

/** Offers the common grinders, and the typed text as a custom one. */
export function GrinderPickerSheet({
  isOpen,
  onClose,
  value,
  onSelect,
}: GrinderPickerSheetProps) {
  const { t } = useTranslation(['recipes', 'validation']);
  const [searchText, setSearchText] = useState('');
  const typedName = searchText.trim();
  const searchKey = normalizeGrinderName(typedName);
  const grinders = union(compact([value]), GRINDERS).filter(grinder =>
    normalizeGrinderName(grinder).includes(searchKey),
  );
  const isTooLong = typedName.length > MAX_TITLE_LENGTH;
  const isNewName =
    searchKey !== '' &&
    grinders.every(grinder => normalizeGrinderName(grinder) !== searchKey);

  function closeSheet(): void {
    setSearchText('');
    onClose();
  }

  function selectGrinder(grinder: string | null): void {
    onSelect(grinder);
    closeSheet();
  }

  return (
    <Sheet
      isOpen={isOpen}
      onClose={closeSheet}
      title={t('fields.grinder')}
      header={
        <SearchField
          value={searchText}
          onChangeText={setSearchText}
          placeholder={t('gear.searchGrinders')}
        />
      }
      gap="none"
      isTall
    >
      {searchKey === '' && (
        <OptionRow
          label={t('gear.noGrinder')}
          isSelected={value === null}
          onPress={() => selectGrinder(null)}
        />
      )}
      {grinders.map(grinder => (
        <OptionRow
          key={grinder}
          label={grinder}
          isSelected={grinder === value}
          onPress={() => selectGrinder(grinder)}
        />
      ))}
      {isTooLong && (
        <ErrorBanner
          message={t('validation:tooLong', {
            field: t('fields.grinder'),
            limit: MAX_TITLE_LENGTH,
          })}
        />
      )}
      {isNewName && !isTooLong && (
        <OptionRow
          icon={Plus}
          label={t('gear.useGrinder', { name: typedName })}
          isSelected={false}
          onPress={() => selectGrinder(typedName)}
        />
      )}
    </Sheet>
  );
}
