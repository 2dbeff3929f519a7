import { range } from 'es-toolkit';
import { estimateTasteAttributes } from '../../../domain/beans/estimateTasteAttributes';
import type { FlavorNote } from '../../../domain/beans/flavorNotes';
import {
  buildCatalogBean,
  findDuplicateBean,
} from '../../../domain/business/catalogBean';
import { resolveNoteList } from '../../../domain/business/resolveNoteList';
import {
  computeTrend,
  summarizeStatistics,
} from '../../../domain/business/statistics';
import { verifyPrintedCode } from '../../../domain/business/venueCode';
import {
  buildWantSubscription,
  isWithinWantRadius,
  listSubscriptionCells,
  roundWantLocation,
} from '../../../domain/business/wantAlerts';
import { formatQrPayload } from '../../../domain/checkIn/qrPayload';
import {
  createViewport,
  normalizeCoordinates,
} from '../../../domain/map/viewport';
import { buildBean } from '../../support/beanBuilders';
import { BEAN_INPUT } from '../../support/businessBuilders';
import { buildTestVenue } from '../../support/venueBuilders';

describe('summarizeStatistics', () => {
  const buildDay = (localDate: string, visitCount: number) => ({
    id: localDate,
    venueId: 'venue',
    localDate,
    visitCount,
  });

  it('returns 30 days that end today, with 0 for a day without activity', () => {
    const { days } = summarizeStatistics(
      [buildDay('2027-01-30', 4)],
      '2027-01-30',
    );

    expect(days.map(day => day.visitCount)).toEqual([...Array(29).fill(0), 4]);
  });

  it.each([
    ['2027-01-01', 1, 0],
    ['2026-12-31', 0, 1],
    ['2026-12-02', 0, 1],
    ['2026-12-01', 0, 0],
  ])(
    'counts %s %i times in this period and %i in the previous one',
    (localDate, total, previousTotal) => {
      expect(
        summarizeStatistics([buildDay(localDate, 1)], '2027-01-30'),
      ).toMatchObject({
        totals: { visitCount: total },
        previousTotals: { visitCount: previousTotal },
      });
    },
  );

  it.each([
    [412, 349, 0.18],
    [0, 10, -1],
    [5, 0, undefined],
  ])(
    'gives %i visits after %i the trend %s',
    (total, previousTotal, expectedTrend) => {
      const statistics = summarizeStatistics(
        [buildDay('2027-01-30', total), buildDay('2026-12-30', previousTotal)],
        '2027-01-30',
      );

      expect(computeTrend(statistics, 'visitCount')).toBe(expectedTrend);
    },
  );
});

describe('resolveNoteList', () => {
  const german = {
    notesByName: new Map<string, FlavorNote>([
      ['zitrone', 'lemon'],
      ['jasmin', 'jasmine'],
    ]),
    conjunction: ' und ',
  };

  it.each([
    'lemon, jasmine',
    'Tasting notes: Lemons & JASMINE.',
    'lemon / jasmine / lemon',
    '• lemon\n• jasmine',
    'lemon - jasmine',
    'lemon, and jasmine',
    'ｌｅｍｏｎ，ｊａｓｍｉｎｅ',
    'Zitrone und Jasmin',
  ])('resolves %j', text => {
    expect(resolveNoteList(text, german)).toEqual({
      notes: ['lemon', 'jasmine'],
      unknownPhrases: [],
    });
  });

  it('returns an unknown phrase as typed', () => {
    expect(resolveNoteList('lemon, Sunday morning', german)).toEqual({
      notes: ['lemon'],
      unknownPhrases: ['Sunday morning'],
    });
  });
});

describe('buildCatalogBean', () => {
  it('proposes only the axes that are not set', () => {
    const bean = buildCatalogBean(
      'bean',
      { ...BEAN_INPUT, body: 5 },
      buildTestVenue(),
    );

    expect(bean).toMatchObject({
      ...estimateTasteAttributes(BEAN_INPUT),
      body: 5,
    });
  });

  it.each([
    ['roaster', 'far away roasters', 'venue'],
    ['roaster', 'Other Roasters', null],
    ['cafe', 'Corner Café', null],
  ] as const)(
    'gives a bean listed by the %s %j the roasterId %j',
    (kind, name, roasterId) => {
      const venue = buildTestVenue({ id: 'venue', kind, name });

      expect(buildCatalogBean('bean', BEAN_INPUT, venue)).toMatchObject({
        roasterId,
        ownerVenueId: 'venue',
      });
    },
  );
});

describe('findDuplicateBean', () => {
  const bean = buildBean({
    name: 'Tarrazú Lot 7',
    roasterName: 'North Slope Roasters',
  });

  it.each([
    ['tarrazu lot 7', 'North Slope'],
    ['Costa Rica Tarrazú, Lot 7', 'north slope coffee'],
    ['Tarrazu', 'NorthSlope'],
  ])('matches %j by %j', (name, roasterName) => {
    expect(findDuplicateBean({ name, roasterName }, [bean])).toBe(bean);
  });

  it.each([
    ['Tarrazú Lot 8', 'North Slope'],
    ['Tarrazú Lot 7', 'Kumo Roasters'],
    ['', 'North Slope'],
    ['Tarrazú Lot 7', ''],
  ])('does not match %j by %j', (name, roasterName) => {
    expect(findDuplicateBean({ name, roasterName }, [bean])).toBeUndefined();
  });
});

describe('verifyPrintedCode', () => {
  const code = { venueId: 'venue', version: 2, signature: 'a'.repeat(32) };

  it.each([
    [{}, 'valid'],
    [{ version: 1 }, 'replaced'],
    [{ venueId: 'other' }, 'otherVenue'],
    [{ signature: 'b'.repeat(32) }, 'invalid'],
    [{ signature: 'menu' }, 'invalid'],
  ])('gives a code with %j the verdict %s', (overrides, expectedVerdict) => {
    expect(
      verifyPrintedCode(formatQrPayload({ ...code, ...overrides }), code),
    ).toBe(expectedVerdict);
  });
});

describe('Want subscriptions', () => {
  it('rounds a location to 0.01°', () => {
    expect(roundWantLocation({ lat: 50.0865, lon: -14.4132 })).toEqual({
      lat: 50.09,
      lon: -14.41,
    });
  });

  it.each([
    [50.09, 14.42, 2],
    [0, 0, 10],
    [78.22, 15.63, 50],
    [-16.8, 179.99, 25],
  ])(
    'covers every position within the radius of %d, %d (%i km)',
    (lat, lon, radiusKm) => {
      const subscription = buildWantSubscription(
        { id: 'id', userId: 'user', beanId: 'bean', radiusKm },
        { lat, lon },
      );
      const { latDelta, lonDelta } = createViewport(
        { lat, lon },
        radiusKm * 2400,
      );
      const offsets = range(-25, 26).map(index => index / 50);
      const positions = offsets
        .flatMap(y =>
          offsets.map(x =>
            normalizeCoordinates({
              lat: lat + y * latDelta,
              lon: lon + x * lonDelta,
            }),
          ),
        )
        .filter(position => isWithinWantRadius(subscription, position));

      const uncoveredPositions = positions.filter(
        position =>
          !listSubscriptionCells(position).some(cell =>
            subscription.cells.includes(cell),
          ),
      );

      expect(positions.length).toBeGreaterThan(1000);
      expect(uncoveredPositions).toEqual([]);
    },
  );
});
