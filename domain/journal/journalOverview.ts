import { meanBy, sortBy } from 'es-toolkit';
import { groupByKey, type NonEmptyArray } from '../shared/groupByKey';
import type { LocalDate } from '../shared/localDate';
import type { RatingSummary } from './insightTypes';
import type { BrewEntry } from './types';

/** A single rating is too small a sample to rank a bean, method or recipe. */
const MIN_RANKED_BREW_COUNT = 2;
const MAX_RANKING_LENGTH = 3;
const MIN_TREND_MONTH_COUNT = 3;
const MAX_TREND_POINT_COUNT = 12;

export interface RankedGroup extends RatingSummary {
  /** The group's first entry, which names its bean, method or recipe. */
  entry: BrewEntry;
}

export interface RatingTrend {
  unit: 'day' | 'month';
  /** In ascending order. `entry` is a brew of that day or month. */
  points: RankedGroup[];
}

interface JournalOverview {
  topBeans: RankedGroup[];
  topMethods: RankedGroup[];
  topRecipes: RankedGroup[];
  ratingTrend: RatingTrend;
}

/** Returns the `YYYY-MM` of `localDate`. */
export function getLocalMonth(localDate: LocalDate): string {
  return localDate.slice(0, 7);
}

function summarizeRatings(entries: readonly BrewEntry[]): RatingSummary {
  return {
    brewCount: entries.length,
    averageRating:
      entries.length > 0 ? meanBy(entries, entry => entry.rating) : 0,
  };
}

function summarizeGroup(entries: NonEmptyArray<BrewEntry>): RankedGroup {
  return { entry: entries[0], ...summarizeRatings(entries) };
}

/** Entries whose key is null belong to no group. */
function listGroups(
  entries: readonly BrewEntry[],
  getKey: (entry: BrewEntry) => string | null,
) {
  const groups = groupByKey(entries, getKey);
  groups.delete(null);
  return [...groups.values()];
}

function rankGroups(groups: NonEmptyArray<BrewEntry>[]): RankedGroup[] {
  return groups
    .filter(group => group.length >= MIN_RANKED_BREW_COUNT)
    .map(summarizeGroup)
    .sort(
      (first, second) =>
        second.averageRating - first.averageRating ||
        second.brewCount - first.brewCount,
    )
    .slice(0, MAX_RANKING_LENGTH);
}

function computeRatingTrend(entries: readonly BrewEntry[]): RatingTrend {
  const months = listGroups(entries, entry => getLocalMonth(entry.localDate));
  const unit = months.length >= MIN_TREND_MONTH_COUNT ? 'month' : 'day';
  const groups =
    unit === 'month' ? months : listGroups(entries, entry => entry.localDate);
  const points = sortBy(groups, [group => group[0].localDate])
    .slice(-MAX_TREND_POINT_COUNT)
    .map(summarizeGroup);
  return { unit, points };
}

export function computeJournalTotals(
  entries: readonly BrewEntry[],
): RatingSummary & { beanCount: number } {
  return {
    ...summarizeRatings(entries),
    beanCount: listGroups(entries, entry => entry.beanId).length,
  };
}

export function computeJournalOverview(
  entries: readonly BrewEntry[],
): JournalOverview {
  return {
    topBeans: rankGroups(listGroups(entries, entry => entry.beanId)),
    topMethods: rankGroups(listGroups(entries, entry => entry.method)),
    topRecipes: rankGroups(listGroups(entries, entry => entry.recipeId)),
    ratingTrend: computeRatingTrend(entries),
  };
}
