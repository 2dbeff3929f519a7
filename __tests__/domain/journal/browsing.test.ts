import Papa from 'papaparse';
import {
  findPreviousBrew,
  listChangedFields,
} from '../../../domain/journal/entryChanges';
import {
  createEntryFilter,
  EMPTY_JOURNAL_FILTERS,
} from '../../../domain/journal/filterEntries';
import { buildJournalCsv } from '../../../domain/journal/journalCsv';
import { computeJournalOverview } from '../../../domain/journal/journalOverview';
import type { BrewEntry } from '../../../domain/journal/types';
import { buildSampleEntry } from '../../../scripts/bench/journal/buildSampleEntry';

describe('createEntryFilter', () => {
  const expectedEntry = buildSampleEntry({
    beanId: 'bean-2',
    beanName: 'Tarrazú',
    method: 'chemex',
    rating: 5,
    notes: 'Very sweet',
  });
  const filterEntries = createEntryFilter(
    [buildSampleEntry(), expectedEntry],
    String,
  );

  it.each([
    { searchText: ' SWEET tarrazu' },
    { searchText: 'chemex' },
    { beanId: 'bean-2' },
    { method: 'chemex' as const },
    { rating: 5 },
  ])('filters by %j', filters => {
    expect(filterEntries({ ...EMPTY_JOURNAL_FILTERS, ...filters })).toEqual([
      expectedEntry,
    ]);
  });
});

describe('changes since the previous brew', () => {
  it('skips later brews and other beans', () => {
    const entry = buildSampleEntry({ localDate: '2026-03-03' });
    const expectedEntry = buildSampleEntry({ localDate: '2026-03-01' });
    const entries = [
      buildSampleEntry({ localDate: '2026-03-04' }),
      entry,
      buildSampleEntry({ localDate: '2026-03-02', beanId: 'bean-2' }),
      expectedEntry,
    ];

    expect(findPreviousBrew(entries, entry)).toBe(expectedEntry);
  });

  it('lists only the fields that differ', () => {
    const entry = buildSampleEntry({ yieldG: 225, grindSetting: '20' });

    expect(listChangedFields(buildSampleEntry(), entry)).toEqual([
      'yieldG',
      'ratio',
      'grindSetting',
    ]);
  });
});

describe('computeJournalOverview', () => {
  it('ranks beans with at least two brews by average rating', () => {
    const ratingsByBeanId = { average: [3, 3, 3], best: [4, 5], single: [5] };
    const entries = Object.entries(ratingsByBeanId).flatMap(
      ([beanId, ratings]) =>
        ratings.map(rating => buildSampleEntry({ beanId, rating })),
    );

    expect(computeJournalOverview(entries).topBeans).toMatchObject([
      { entry: { beanId: 'best' }, averageRating: 4.5, brewCount: 2 },
      { entry: { beanId: 'average' }, averageRating: 3, brewCount: 3 },
    ]);
  });

  it('does not rank brews without a recipe as a recipe', () => {
    expect(
      computeJournalOverview([buildSampleEntry(), buildSampleEntry()])
        .topRecipes,
    ).toEqual([]);
  });

  it.each([
    ['month', ['2026-03-01', '2026-02-01', '2026-01-01']],
    ['day', ['2026-03-03', '2026-03-02', '2026-03-01']],
  ])('orders a trend by %s from the oldest', (unit, localDates) => {
    const entries = localDates.map((localDate, index) =>
      buildSampleEntry({ localDate, rating: 5 - index }),
    );

    expect(computeJournalOverview(entries).ratingTrend).toMatchObject({
      unit,
      points: [
        { averageRating: 3 },
        { averageRating: 4 },
        { averageRating: 5 },
      ],
    });
  });
});

describe('buildJournalCsv', () => {
  function exportRow(overrides: Partial<BrewEntry>) {
    const csv = buildJournalCsv([buildSampleEntry(overrides)], {
      getColumnLabel: String,
      getMethodLabel: String,
    });
    return Papa.parse<Record<string, string>>(csv, { header: true }).data[0];
  }

  it('keeps commas, quotes and line breaks', () => {
    const notes = 'Sweet, "jammy"\n甘い';

    expect(exportRow({ notes })).toMatchObject({
      notes,
      ratio: '16',
      recipeTitle: '',
    });
  });

  it.each(['=1+1', '+2 clicks', '-1', '@cell', '=1+1\nsecond line', '＝1+1'])(
    'keeps %j as text',
    notes => {
      expect(exportRow({ notes })?.notes).toBe(`'${notes}`);
    },
  );
});
