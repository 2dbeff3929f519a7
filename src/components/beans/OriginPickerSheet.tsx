import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { BEAN_ORIGINS, type BeanOrigin } from '../../../domain/beans/origins';
import { normalizeSearchText } from '../../../domain/shared/normalizeSearchText';
import { useOriginOptions } from '../../hooks/beans/useOriginOptions';
import { NoSearchResults } from '../ui/NoSearchResults';
import { OptionRow } from '../ui/OptionRow';
import { SearchField } from '../ui/SearchField';
import { Sheet } from '../ui/Sheet';

interface OriginPickerSheetProps {
  isOpen: boolean;
  onClose: () => void;
  value: BeanOrigin | null;
  /** The sheet calls `onClose` itself. Choosing the current origin again passes null. */
  onSelect: (origin: BeanOrigin | null) => void;
}

export function OriginPickerSheet({
  isOpen,
  onClose,
  value,
  onSelect,
}: OriginPickerSheetProps) {
  const { t } = useTranslation('beans');
  const [query, setQuery] = useState('');
  const searchText = normalizeSearchText(query);
  const options = useOriginOptions(BEAN_ORIGINS).filter(({ label }) =>
    normalizeSearchText(label).includes(searchText),
  );

  function closeSheet() {
    setQuery('');
    onClose();
  }

  return (
    <Sheet
      isOpen={isOpen}
      onClose={closeSheet}
      title={t('origin')}
      header={
        <SearchField
          value={query}
          onChangeText={setQuery}
          placeholder={t('originPicker.search')}
        />
      }
      isTall
      gap="none"
    >
      {options.map(option => (
        <OptionRow
          key={option.value}
          label={option.label}
          isSelected={option.value === value}
          onPress={() => {
            closeSheet();
            onSelect(option.value === value ? null : option.value);
          }}
        />
      ))}
      {options.length === 0 && <NoSearchResults onClear={() => setQuery('')} />}
    </Sheet>
  );
}
