import { orderBy } from 'es-toolkit';
import type { BarItem, BarSummaryItem } from './types';

/** The bar list and its summary hold this many of a venue's active items, from the newest. */
export const MAX_BAR_ITEM_COUNT = 40;

/** The security rules require this id, so a bean is on a bar once per method. */
export function getBarItemId({
  venueId,
  beanId,
  method,
}: Pick<BarItem, 'venueId' | 'beanId' | 'method'>): string {
  return `${venueId}_${beanId}_${method}`;
}

export function summarizeBar(barItems: readonly BarItem[]): BarSummaryItem[] {
  const activeItems = barItems.filter(item => item.active);
  return orderBy(activeItems, ['sinceAt'], ['desc']).map(
    ({ beanId, method, sinceAt }) => ({ beanId, method, sinceAt }),
  );
}
