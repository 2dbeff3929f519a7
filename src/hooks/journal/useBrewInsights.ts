import { useMemo } from 'react';
import { computeBrewInsights } from '../../../domain/journal/computeBrewInsights';
import type { BrewEntry, BrewSetup } from '../../../domain/journal/types';

export type InsightSubject = Partial<Pick<BrewSetup, 'beanId' | 'method'>>;

/** Computes the insights of one bean and method. What `subject` leaves open, or has no brews for, comes from the latest brew. */
export function useBrewInsights(
  entries: BrewEntry[],
  { beanId, method }: InsightSubject = {},
) {
  return useMemo(() => {
    const latestBeanEntry =
      entries.find(entry => entry.beanId === beanId) ?? entries[0];
    const beanEntries = entries.filter(
      entry => entry.beanId === latestBeanEntry?.beanId,
    );
    const latestEntry =
      beanEntries.find(entry => entry.method === method) ?? latestBeanEntry;
    const subjectEntries = beanEntries.filter(
      entry => entry.method === latestEntry?.method,
    );
    return {
      ...computeBrewInsights(subjectEntries),
      beanEntries,
      brewCount: subjectEntries.length,
    };
  }, [entries, beanId, method]);
}
