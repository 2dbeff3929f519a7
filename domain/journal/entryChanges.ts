import { computeBrewRatio } from '../brewing/brewRatio';
import type { BrewEntry } from './types';

export const BREW_FIELDS = [
  'method',
  'recipeTitle',
  'doseG',
  'yieldG',
  'ratio',
  'grinder',
  'grindSetting',
  'timeS',
  'waterTemperatureC',
] as const;

export type BrewField = (typeof BREW_FIELDS)[number];

/** Orders entries newest first. The local date comes first, so that travel never splits a day's entries. */
export function compareEntries(first: BrewEntry, second: BrewEntry): number {
  if (first.localDate !== second.localDate) {
    return first.localDate < second.localDate ? 1 : -1;
  }
  return second.brewedAt - first.brewedAt || second.createdAt - first.createdAt;
}

/** Returns the brew of the same bean that precedes `entry`. `entries` are newest first. */
export function findPreviousBrew(
  entries: readonly BrewEntry[],
  entry: BrewEntry,
): BrewEntry | undefined {
  return entry.beanId === null
    ? undefined
    : entries.find(
        candidate =>
          candidate.beanId === entry.beanId &&
          compareEntries(entry, candidate) < 0,
      );
}

export function listChangedFields(
  previousEntry: BrewEntry,
  entry: BrewEntry,
): BrewField[] {
  return BREW_FIELDS.filter(field =>
    field === 'ratio'
      ? computeBrewRatio(previousEntry) !== computeBrewRatio(entry)
      : previousEntry[field] !== entry[field],
  );
}
