import { getBrewSetup } from '../../../domain/journal/brewSetup';
import { computeBrewInsights } from '../../../domain/journal/computeBrewInsights';
import { applyExperiment } from '../../../domain/journal/experiments';
import type { BrewEntry } from '../../../domain/journal/types';
import { buildSampleEntry } from '../../../scripts/bench/journal/buildSampleEntry';
import {
  measureDetectionPercentage,
  measureFalsePositivePercentage,
  RATING_DISTRIBUTIONS,
} from '../../../scripts/bench/journal/simulateFindings';

function buildBrews(
  ratings: number[],
  overrides: Partial<BrewEntry> = {},
): BrewEntry[] {
  return ratings.map(rating => buildSampleEntry({ ...overrides, rating }));
}

function buildContrast(
  best: Partial<BrewEntry>,
  rest: Partial<BrewEntry>,
): BrewEntry[] {
  return [...buildBrews([5, 5, 4, 5], best), ...buildBrews([2, 3, 2, 2], rest)];
}

describe('the best cup', () => {
  it('is the latest of the highest-rated brews', () => {
    const expectedEntry = buildSampleEntry({
      rating: 5,
      localDate: '2026-03-02',
    });
    const entries = [
      buildSampleEntry({ rating: 5, localDate: '2026-03-01' }),
      expectedEntry,
      buildSampleEntry({ rating: 4, localDate: '2026-03-03' }),
    ];

    expect(computeBrewInsights(entries).bestEntry).toBe(expectedEntry);
  });

  it('is null without brews', () => {
    expect(computeBrewInsights([])).toMatchObject({
      bestEntry: null,
      findings: [],
      nextExperiment: null,
    });
  });
});

describe('findings', () => {
  it.each([
    ['ratio', { yieldG: 225 }, { yieldG: 270 }],
    ['grind', { grindSetting: '20' }, { grindSetting: '26' }],
    ['time', { timeS: 150 }, { timeS: 220 }],
    ['temperature', { waterTemperatureC: 96 }, { waterTemperatureC: 88 }],
  ])('names %s when only it differs', (parameter, best, rest) => {
    expect(
      computeBrewInsights(buildContrast(best, rest)).findings,
    ).toMatchObject([{ parameter, confidence: 'high' }]);
  });

  it('reports a range with its average and count against the rest', () => {
    const ratingsByClicks = {
      18: [2],
      19: [3],
      20: [3, 3],
      21: [4, 5],
      22: [5, 5],
      23: [4, 4],
      24: [3],
      25: [3],
      26: [3],
      27: [2],
    };
    const entries = Object.entries(ratingsByClicks).flatMap(
      ([clicks, ratings]) =>
        buildBrews(ratings, { grindSetting: `${clicks} clicks` }),
    );

    expect(computeBrewInsights(entries).findings).toMatchObject([
      {
        bestLevels: [
          { value: '21 clicks' },
          { value: '22 clicks' },
          { value: '23 clicks' },
        ],
        best: { brewCount: 6, averageRating: 4.5 },
        rest: { brewCount: 8, averageRating: 2.75 },
      },
    ]);
  });

  it.each([
    ['C4', 'D1'],
    ['1.5.3', '1.6.0'],
    ['1.20', '1.2'],
    ['2 turns', '2 clicks'],
    ['__proto__', 'constructor'],
  ])('separates the grind settings %s and %s', (bestSetting, otherSetting) => {
    const entries = buildContrast(
      { grindSetting: bestSetting },
      { grindSetting: otherSetting },
    );

    expect(computeBrewInsights(entries).findings).toMatchObject([
      { bestLevels: [{ value: bestSetting }] },
    ]);
  });

  it.each([
    ['C4', 'c4'],
    ['2,5', '2.5'],
    ['24', '24 clicks'],
  ])('treats %s and %s as one grind setting', (firstSetting, secondSetting) => {
    const entries = buildContrast(
      { grindSetting: firstSetting },
      { grindSetting: secondSetting },
    );

    expect(computeBrewInsights(entries).findings).toEqual([]);
  });

  it('does not compare the settings of different grinders', () => {
    const entries = buildContrast(
      { grinder: 'Fellow Ode', grindSetting: '4' },
      { grindSetting: '24' },
    );

    expect(computeBrewInsights(entries).findings).toEqual([]);
  });

  it('compares the settings of one grinder whose name is spelled two ways', () => {
    const entries = buildContrast(
      { grinder: 'JX-Pro', grindSetting: '4' },
      { grinder: 'jx pro', grindSetting: '24' },
    );

    expect(computeBrewInsights(entries).findings).toMatchObject([
      { parameter: 'grind' },
    ]);
  });

  it('ignores parameters that were not recorded', () => {
    const entries = buildContrast(
      {},
      { grindSetting: '', timeS: null, waterTemperatureC: null },
    );

    expect(computeBrewInsights(entries).findings).toEqual([]);
  });

  it('gives two brews low confidence, however large the difference', () => {
    const entries = [
      ...buildBrews([5, 5], { timeS: 150 }),
      ...buildBrews([1, 1, 1, 1, 1, 1]),
    ];

    expect(computeBrewInsights(entries).findings).toMatchObject([
      { confidence: 'low' },
    ]);
  });

  it('reports nothing for equal ratings', () => {
    const entries = [
      ...buildBrews([4, 4, 4], { timeS: 150 }),
      ...buildBrews([4, 4, 4]),
    ];

    expect(computeBrewInsights(entries).findings).toEqual([]);
  });

  it('counts the brews that a finding still needs', () => {
    expect(computeBrewInsights(buildBrews([3, 4])).missingBrewCount).toBe(4);
  });

  it('gives at most 5% of journals with shuffled ratings a high finding', () => {
    const percentage = measureFalsePositivePercentage({
      journalCount: 1000,
      brewCount: 12,
      ratingDistribution: RATING_DISTRIBUTIONS.uniform,
    });

    expect(percentage).toBeLessThanOrEqual(5);
  });

  it('finds at least 80% of planted effects', () => {
    expect(measureDetectionPercentage(1000)).toBeGreaterThanOrEqual(80);
  });
});

describe('the next experiment', () => {
  it('varies a parameter that has never changed', () => {
    const entries = buildContrast(
      { grindSetting: '22' },
      { grindSetting: '26' },
    );

    expect(computeBrewInsights(entries).nextExperiment).toEqual({
      parameter: 'ratio',
      value: 15,
      reason: 'notVaried',
    });
  });

  it('takes a small ratio step for espresso', () => {
    const entries = buildBrews([4], {
      method: 'espresso',
      doseG: 18,
      yieldG: 36,
    });

    expect(computeBrewInsights(entries).nextExperiment).toMatchObject({
      parameter: 'ratio',
      value: 2.2,
    });
  });

  it('moves the best cup into a range that scored better', () => {
    const entries = [
      ...buildBrews([4, 4, 4, 4, 4], { waterTemperatureC: 96 }),
      ...buildBrews([5, 1, 1, 2, 1, 2]),
    ];

    expect(computeBrewInsights(entries).nextExperiment).toEqual({
      parameter: 'temperature',
      value: 96,
      reason: 'scoredBetter',
    });
  });

  it('does not vary the temperature of a cold brew', () => {
    const coldBrew = { method: 'coldBrew', waterTemperatureC: 4 } as const;
    const entries = [
      ...buildBrews([4], coldBrew),
      ...buildBrews([4], {
        ...coldBrew,
        yieldG: 180,
        grindSetting: '30',
        timeS: 43200,
      }),
    ];

    expect(computeBrewInsights(entries).nextExperiment?.parameter).toBe(
      'ratio',
    );
  });

  it('changes one field of the setup', () => {
    const setup = getBrewSetup(buildSampleEntry());

    expect(
      applyExperiment(setup, {
        parameter: 'ratio',
        value: 15,
        reason: 'notVaried',
      }),
    ).toEqual({ ...setup, yieldG: 225 });
  });
});
