import { useDeferredValue, useMemo, useState } from 'react';
import {
  createEntryFilter,
  EMPTY_JOURNAL_FILTERS,
  type JournalFilters,
} from '../../../domain/journal/filterEntries';
import { groupByKey } from '../../../domain/shared/groupByKey';
import type { LocalDate } from '../../../domain/shared/localDate';
import type { JournalEntry } from '../../store/journal/brewEntries';
import { useBrewLabels } from './useBrewLabels';

/** A date is the heading of the entries that follow it. */
export type JournalRow = LocalDate | JournalEntry;

export type InitialJournalFilters = Partial<
  Pick<JournalFilters, 'beanId' | 'method'>
>;

export function useJournalFilters(
  entries: JournalEntry[],
  { beanId = null, method = null }: InitialJournalFilters = {},
) {
  const { getMethodLabel } = useBrewLabels();
  const [filters, setFilters] = useState({
    ...EMPTY_JOURNAL_FILTERS,
    beanId,
    method,
  });
  const deferredFilters = useDeferredValue(filters);
  const filterEntries = useMemo(
    () => createEntryFilter(entries, getMethodLabel),
    [entries, getMethodLabel],
  );
  const rows = useMemo(
    (): JournalRow[] =>
      [
        ...groupByKey(filterEntries(deferredFilters), entry => entry.localDate),
      ].flat(2),
    [filterEntries, deferredFilters],
  );

  return {
    filters,
    rows,
    updateFilters: (changes: Partial<JournalFilters>) =>
      setFilters({ ...filters, ...changes }),
    clearFilters: () => setFilters(EMPTY_JOURNAL_FILTERS),
  };
}
