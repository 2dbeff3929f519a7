import { partition, sumBy } from 'es-toolkit';
import { groupByKey } from '../shared/groupByKey';
import type { Finding, ParameterLevel, ParameterSeries } from './insightTypes';

const RANGE_COUNT = 3;
/** Whole-star ratings hide noise, so a few equal ratings must not count as zero variance. */
const MIN_RATING_VARIANCE = 0.25;
const MIN_RATING_DIFFERENCE = 0.5;

/** Both counts apply inside the range and outside it. */
export const MIN_HIGH_CONFIDENCE_BREW_COUNT = 3;
const MIN_LOW_CONFIDENCE_BREW_COUNT = 2;

const MIN_HIGH_CONFIDENCE_T = 3.5;
const MIN_LOW_CONFIDENCE_T = 2;
/** The t distribution of a small sample has heavier tails, so `high` needs a larger statistic. */
const SMALL_SAMPLE = { maxBrewCount: 14, minHighConfidenceT: 4.2 };

interface RatingTotals {
  count: number;
  sum: number;
  sumOfSquares: number;
}

function computeTotals(levels: ParameterLevel[]): RatingTotals {
  let count = 0;
  let sum = 0;
  let sumOfSquares = 0;
  for (const { ratings } of levels) {
    count += ratings.length;
    for (const rating of ratings) {
      sum += rating;
      sumOfSquares += rating * rating;
    }
  }
  return { count, sum, sumOfSquares };
}

/** Splits ascending `levels` into thirds by brew count. A level goes to the third that holds its middle brew. */
function splitIntoTerciles(levels: ParameterLevel[]): ParameterLevel[][] {
  if (levels.length <= RANGE_COUNT) {
    return levels.map(level => [level]);
  }
  const brewCount = sumBy(levels, level => level.ratings.length);
  let precedingCount = 0;
  const terciles = groupByKey(levels, ({ ratings }) => {
    const middleRank = precedingCount + ratings.length / 2;
    precedingCount += ratings.length;
    return Math.floor((middleRank / brewCount) * RANGE_COUNT);
  });
  return [...terciles.values()];
}

/** The ranges do not depend on the ratings; searching every range would find patterns in noise. */
function listCandidateRanges(levels: ParameterLevel[]): ParameterLevel[][] {
  const [numericLevels, textLevels] = partition(
    levels,
    level => level.position !== null,
  );
  return [
    ...splitIntoTerciles(numericLevels),
    ...textLevels.map(level => [level]),
  ];
}

/** Compares `range` with the other brews by a two-sample t-test with pooled variance. */
function evaluateRange(
  series: ParameterSeries,
  range: ParameterLevel[],
  totals: RatingTotals,
): Finding | undefined {
  const { count, sum } = computeTotals(range);
  const restCount = totals.count - count;
  const smallerCount = Math.min(count, restCount);
  const average = sum / count;
  const restAverage = (totals.sum - sum) / restCount;
  if (
    smallerCount < MIN_LOW_CONFIDENCE_BREW_COUNT ||
    average - restAverage < MIN_RATING_DIFFERENCE
  ) {
    return undefined;
  }
  const residualSumOfSquares =
    totals.sumOfSquares - count * average ** 2 - restCount * restAverage ** 2;
  const variance = Math.max(
    residualSumOfSquares / (totals.count - 2),
    MIN_RATING_VARIANCE,
  );
  const tStatistic =
    (average - restAverage) / Math.sqrt(variance * (1 / count + 1 / restCount));
  if (tStatistic < MIN_LOW_CONFIDENCE_T) {
    return undefined;
  }
  const minHighConfidenceT =
    totals.count <= SMALL_SAMPLE.maxBrewCount
      ? SMALL_SAMPLE.minHighConfidenceT
      : MIN_HIGH_CONFIDENCE_T;
  return {
    ...series,
    confidence:
      smallerCount >= MIN_HIGH_CONFIDENCE_BREW_COUNT &&
      tStatistic >= minHighConfidenceT
        ? 'high'
        : 'low',
    bestLevels: range,
    best: { brewCount: count, averageRating: average },
    rest: { brewCount: restCount, averageRating: restAverage },
    tStatistic,
  };
}

function compareFindings(first: Finding, second: Finding): number {
  if (first.confidence !== second.confidence) {
    return first.confidence === 'high' ? -1 : 1;
  }
  return second.tStatistic - first.tStatistic;
}

function findBestRange(series: ParameterSeries): Finding | undefined {
  if (series.levels.length < 2) {
    return undefined;
  }
  const totals = computeTotals(series.levels);
  return listCandidateRanges(series.levels)
    .flatMap(range => evaluateRange(series, range, totals) ?? [])
    .sort(compareFindings)[0];
}

/** Returns at most one finding per series, the strongest first. */
export function listFindings(allSeries: ParameterSeries[]): Finding[] {
  return allSeries
    .flatMap(series => findBestRange(series) ?? [])
    .sort(compareFindings);
}
