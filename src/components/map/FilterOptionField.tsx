import { orderBy } from 'es-toolkit';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { computeNameKey } from '../../../domain/map/nameKeys';
import { joinDetails } from '../../utils/joinDetails';
import { EmptyState } from '../ui/EmptyState';
import { OptionRow, type OptionContent } from '../ui/OptionRow';
import { SearchField } from '../ui/SearchField';
import { SelectField } from '../ui/SelectField';
import { Sheet } from '../ui/Sheet';
import { VirtualList } from '../ui/VirtualList';

interface FilterOption extends OptionContent {
  value: string;
  /** The number of venues in view that the option would keep. */
  venueCount: number;
}

interface FilterOptionFieldProps {
  label: string;
  /** Names the choice that turns the filter off. */
  anyLabel: string;
  options: FilterOption[];
  value: string | null;
  onChange: (value: string | null) => void;
}

/** Picks one of many options. Those that venues in view offer come first. */
export function FilterOptionField({
  label,
  anyLabel,
  options,
  value,
  onChange,
}: FilterOptionFieldProps) {
  const { t } = useTranslation(['map', 'common']);
  const [isOpen, setIsOpen] = useState(false);
  const [searchText, setSearchText] = useState('');

  const matchingOptions = useMemo(() => {
    const searchKey = computeNameKey(searchText);
    const isMatch = (option: FilterOption) =>
      searchKey === '' ||
      computeNameKey(joinDetails(option.label, option.subtitle)).includes(
        searchKey,
      );
    return isOpen
      ? orderBy(options.filter(isMatch), ['venueCount'], ['desc'])
      : [];
  }, [isOpen, options, searchText]);

  function closeSheet(): void {
    setIsOpen(false);
    setSearchText('');
  }

  function selectValue(selectedValue: string | null): void {
    onChange(selectedValue);
    closeSheet();
  }

  return (
    <>
      <SelectField
        label={label}
        placeholder={anyLabel}
        value={options.find(option => option.value === value)?.label}
        onPress={() => setIsOpen(true)}
      />
      <Sheet
        isOpen={isOpen}
        onClose={closeSheet}
        title={label}
        isTall
        isScrollable={false}
        header={<SearchField value={searchText} onChangeText={setSearchText} />}
      >
        <VirtualList
          data={matchingOptions}
          keyExtractor={option => option.value}
          keyboardShouldPersistTaps="handled"
          maintainVisibleContentPosition={{ disabled: true }}
          ListHeaderComponent={
            <OptionRow
              label={anyLabel}
              isSelected={value === null}
              onPress={() => selectValue(null)}
            />
          }
          ListEmptyComponent={
            <EmptyState
              isCompact
              illustration="search"
              title={t('common:noResults')}
            />
          }
          renderItem={({ item }) => (
            <OptionRow
              label={item.label}
              leading={item.leading}
              subtitle={joinDetails(
                item.subtitle,
                item.venueCount > 0 &&
                  t('venueCount', { count: item.venueCount }),
              )}
              isSelected={item.value === value}
              onPress={() => selectValue(item.value)}
            />
          )}
        />
      </Sheet>
    </>
  );
}
