import { uniq, xor } from 'es-toolkit';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { BeanFilters } from '../../../domain/beans/filterBeans';
import { BEAN_PROCESSES, ROAST_LEVELS } from '../../../domain/beans/types';
import { useBeanCatalog } from '../../hooks/beans/useBeanCatalog';
import { useBeanLabels } from '../../hooks/beans/useBeanLabels';
import { useOriginOptions } from '../../hooks/beans/useOriginOptions';
import { FlavorNotePicker } from '../beans/FlavorNotePicker';
import { Button } from '../ui/Button';
import { Chip } from '../ui/Chip';
import { ChipRow } from '../ui/ChipRow';
import { Sheet } from '../ui/Sheet';

const FILTER_FIELDS = [
  { name: 'origins', titleKey: 'origin' },
  { name: 'processes', titleKey: 'process' },
  { name: 'roasts', titleKey: 'roast' },
  { name: 'notes', titleKey: 'notes' },
] as const;

type FilterField = (typeof FILTER_FIELDS)[number];

interface FilterProps {
  filters: BeanFilters;
  onChange: (filters: BeanFilters) => void;
}

export function BeanFilterBar({
  filters,
  onChange,
  resultCount,
}: FilterProps & { resultCount: number }) {
  const { t } = useTranslation(['beans', 'common']);
  const [openField, setOpenField] = useState<FilterField | null>(null);
  const closeSheet = () => setOpenField(null);

  return (
    <>
      <ChipRow>
        {FILTER_FIELDS.map(field => {
          const selectedCount = filters[field.name].length;
          const title = t(field.titleKey);
          return (
            <Chip
              key={field.name}
              label={selectedCount > 0 ? `${title} · ${selectedCount}` : title}
              trailingIcon={ChevronDown}
              isSelected={selectedCount > 0}
              onPress={() => setOpenField(field)}
            />
          );
        })}
      </ChipRow>
      {openField && (
        <Sheet
          isOpen
          onClose={closeSheet}
          title={t(openField.titleKey)}
          isTall={openField.name === 'notes'}
          action={{
            label: t('common:reset'),
            onPress: () => onChange({ ...filters, [openField.name]: [] }),
          }}
          footer={
            <Button
              label={t('showBeans', { count: resultCount })}
              onPress={closeSheet}
            />
          }
        >
          <FilterOptions
            name={openField.name}
            filters={filters}
            onChange={onChange}
          />
        </Sheet>
      )}
    </>
  );
}

function FilterOptions({
  name,
  filters,
  onChange,
}: FilterProps & { name: keyof BeanFilters }) {
  const { getProcessName, getRoastName } = useBeanLabels();
  const { beans } = useBeanCatalog();
  const originOptions = useOriginOptions(
    useMemo(() => uniq(beans.flatMap(bean => bean.origin ?? [])), [beans]),
  );

  if (name === 'notes') {
    return (
      <FlavorNotePicker
        value={filters.notes}
        onChange={notes => onChange({ ...filters, notes })}
      />
    );
  }

  const selectedValues: string[] = filters[name];
  const optionsByName = {
    origins: originOptions,
    processes: BEAN_PROCESSES.map(value => ({
      value,
      label: getProcessName(value),
    })),
    roasts: ROAST_LEVELS.map(value => ({ value, label: getRoastName(value) })),
  };
  return (
    <ChipRow isWrapping>
      {optionsByName[name].map(({ value, label }) => (
        <Chip
          key={value}
          label={label}
          isSelected={selectedValues.includes(value)}
          onPress={() =>
            onChange({ ...filters, [name]: xor(selectedValues, [value]) })
          }
        />
      ))}
    </ChipRow>
  );
}
