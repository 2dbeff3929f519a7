import { useTranslation } from 'react-i18next';
import type { JournalFilters } from '../../../../domain/journal/filterEntries';
import type { BrewEntry } from '../../../../domain/journal/types';
import { useEntryOptions } from '../../../hooks/journal/useEntryOptions';
import { ChipRow } from '../../ui/ChipRow';
import { PickerChip } from '../../ui/PickerChip';
import { SearchField } from '../../ui/SearchField';
import { Stack } from '../../ui/Stack';
import { STAR_SCORES } from '../../ui/StarShape';

interface JournalFilterBarProps {
  entries: BrewEntry[];
  filters: JournalFilters;
  onChange: (changes: Partial<JournalFilters>) => void;
}

export function JournalFilterBar({
  entries,
  filters,
  onChange,
}: JournalFilterBarProps) {
  const { t } = useTranslation(['journal', 'common']);
  const beanOptions = useEntryOptions(entries, 'beanId').filter(
    option => option.value !== null,
  );
  const methodOptions = useEntryOptions(entries, 'method');
  const ratingOptions = STAR_SCORES.map(value => ({
    value,
    label: t('common:stars', { count: value }),
  })).reverse();
  const pickers = [
    { name: 'beanId', title: t('fields.beanName'), options: beanOptions },
    { name: 'method', title: t('fields.method'), options: methodOptions },
    { name: 'rating', title: t('fields.rating'), options: ratingOptions },
  ] as const;

  return (
    <Stack hasGutter>
      <SearchField
        value={filters.searchText}
        onChangeText={searchText => onChange({ searchText })}
        placeholder={t('list.search')}
      />
      <ChipRow>
        {pickers.map(({ name, title, options }) => (
          <PickerChip<string | number | null>
            key={name}
            title={title}
            options={[{ value: null, label: t('common:all') }, ...options]}
            value={filters[name] ?? undefined}
            isHighlighted={filters[name] !== null}
            onSelect={value => onChange({ [name]: value })}
          />
        ))}
      </ChipRow>
    </Stack>
  );
}
