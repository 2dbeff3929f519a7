import { useTranslation } from 'react-i18next';
import type { Bean } from '../../../domain/beans/types';
import {
  listFacetValues,
  matchesBarFilter,
  type BarFacet,
  type BarFilter,
} from '../../../domain/venues/barFilter';
import { useBeanLabels } from '../../hooks/beans/useBeanLabels';
import { Button } from '../ui/Button';
import { Chip } from '../ui/Chip';
import { ChipRow } from '../ui/ChipRow';
import { Field } from '../ui/Field';
import { Sheet } from '../ui/Sheet';

interface BarFilterSheetProps {
  isOpen: boolean;
  onClose: () => void;
  beans: Bean[];
  filter: BarFilter;
  onChange: (filter: BarFilter) => void;
}

export function BarFilterSheet({
  isOpen,
  onClose,
  beans,
  filter,
  onChange,
}: BarFilterSheetProps) {
  const { t } = useTranslation(['venues', 'beans', 'common']);
  const { getOriginName, getProcessName } = useBeanLabels();
  const countMatches = (candidate: BarFilter) =>
    beans.filter(bean => matchesBarFilter(bean, candidate)).length;

  function renderFacet<Facet extends BarFacet>(
    facet: Facet,
    label: string,
    getLabel: (value: Bean[Facet]) => string,
  ) {
    return (
      <Field label={label}>
        <ChipRow isWrapping>
          {listFacetValues(beans, facet).map(value => {
            const isSelected = filter[facet] === value;
            return (
              <Chip
                key={value}
                label={getLabel(value)}
                isSelected={isSelected}
                isDisabled={
                  !isSelected &&
                  countMatches({ ...filter, [facet]: value }) === 0
                }
                onPress={() =>
                  onChange({
                    ...filter,
                    [facet]: isSelected ? undefined : value,
                  })
                }
              />
            );
          })}
        </ChipRow>
      </Field>
    );
  }

  return (
    <Sheet
      isOpen={isOpen}
      onClose={onClose}
      title={t('bar.filterTitle')}
      gap="lg"
      action={{ label: t('common:reset'), onPress: () => onChange({}) }}
      footer={
        <Button
          label={t('bar.show', { count: countMatches(filter) })}
          onPress={onClose}
        />
      }
    >
      {renderFacet(
        'roasterName',
        t('kinds.roaster'),
        roasterName => roasterName,
      )}
      {renderFacet('origin', t('beans:origin'), getOriginName)}
      {renderFacet('process', t('beans:process'), getProcessName)}
    </Sheet>
  );
}
