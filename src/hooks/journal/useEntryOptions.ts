import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import type { BrewEntry } from '../../../domain/journal/types';
import { groupByKey } from '../../../domain/shared/groupByKey';
import { useBrewLabels } from './useBrewLabels';

/** Returns picker options for the beans or the methods in `entries`, the most recently brewed first. */
export function useEntryOptions<Field extends 'beanId' | 'method'>(
  entries: readonly BrewEntry[],
  field: Field,
) {
  const { t } = useTranslation('journal');
  const { getBeanLabel, getMethodLabel } = useBrewLabels();
  return useMemo(
    () =>
      [...groupByKey(entries, entry => entry[field])].map(([value, group]) => ({
        value,
        label:
          field === 'method'
            ? getMethodLabel(group[0].method)
            : getBeanLabel(group[0]),
        subtitle: t('brewCount', { count: group.length }),
      })),
    [entries, field, getBeanLabel, getMethodLabel, t],
  );
}
