import { suggestExperiment } from './experiments';
import { listFindings, MIN_HIGH_CONFIDENCE_BREW_COUNT } from './findings';
import type { BrewInsights } from './insightTypes';
import { buildParameterSeries } from './parameterSeries';
import type { BrewEntry } from './types';

export const MIN_BREW_COUNT_FOR_INSIGHTS = 2 * MIN_HIGH_CONFIDENCE_BREW_COUNT;

/** Returns the highest-rated entry; among equal ratings, the latest. */
function findBestEntry(entries: readonly BrewEntry[]): BrewEntry | null {
  let bestEntry: BrewEntry | null = null;
  for (const entry of entries) {
    if (
      bestEntry === null ||
      entry.rating > bestEntry.rating ||
      (entry.rating === bestEntry.rating && entry.brewedAt > bestEntry.brewedAt)
    ) {
      bestEntry = entry;
    }
  }
  return bestEntry;
}

/** `entries` are the brews of one bean and one method, in any order. */
export function computeBrewInsights(
  entries: readonly BrewEntry[],
): BrewInsights {
  const bestEntry = findBestEntry(entries);
  const allSeries = buildParameterSeries(entries);
  const findings = listFindings(allSeries);
  return {
    bestEntry,
    findings,
    nextExperiment:
      bestEntry && suggestExperiment(bestEntry, allSeries, findings),
    missingBrewCount: Math.max(0, MIN_BREW_COUNT_FOR_INSIGHTS - entries.length),
  };
}
