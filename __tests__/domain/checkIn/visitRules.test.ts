import { millisecondsInDay, millisecondsInHour } from 'date-fns/constants';
import { findPositionFailure } from '../../../domain/checkIn/checkInRules';
import {
  applyRating,
  planVisit,
  type VisitRecords,
} from '../../../domain/checkIn/planVisit';
import { predictRatingAudience } from '../../../domain/checkIn/predictRatingAudience';
import {
  adjustRatingAggregates,
  listTopHighlights,
} from '../../../domain/checkIn/venueRatings';
import { summarizeCity } from '../../../domain/passport/summarizeCity';
import { offsetPosition } from '../../support/checkIn/offsetPosition';
import { buildTestVenue } from '../../support/venueBuilders';

const venue = buildTestVenue({ timeZone: 'Asia/Tokyo' });
const START_TIME = Date.parse('2027-03-01T22:00:00Z');

function planVisitAfter(
  elapsedMs: number,
  previous?: VisitRecords,
): VisitRecords {
  return planVisit({
    visitId: `visit-${elapsedMs}`,
    userId: 'user',
    venue,
    position: venue,
    method: 'qr',
    now: START_TIME + elapsedMs,
    visitedVenue: previous?.visitedVenue,
    stamp: previous?.stamp,
  });
}

describe('findPositionFailure', () => {
  it.each([
    [149, 10, undefined],
    [151, 10, 'outOfRange'],
    [200, 100, 'outOfRange'],
    [20, 151, 'approximatePosition'],
    [2000, 3000, 'approximatePosition'],
    [9000, 3000, 'outOfRange'],
  ])(
    'at %d m with an accuracy of %d m returns %s',
    (northMeters, accuracyMeters, expected) => {
      expect(
        findPositionFailure(
          offsetPosition(venue, { northMeters, accuracyMeters }),
          venue,
        ),
      ).toBe(expected);
    },
  );
});

describe('planVisit', () => {
  it('does not count a visit 1 ms before 24 h have passed', () => {
    expect(
      planVisitAfter(millisecondsInDay - 1, planVisitAfter(0)).visit.isCounted,
    ).toBe(false);
  });

  it('counts a visit after exactly 24 h', () => {
    expect(
      planVisitAfter(millisecondsInDay, planVisitAfter(0)).visit.isCounted,
    ).toBe(true);
  });

  it('does not extend the 24 h window on a repeat', () => {
    const repeat = planVisitAfter(20 * millisecondsInHour, planVisitAfter(0));

    expect(
      planVisitAfter(25 * millisecondsInHour, repeat).visit.isCounted,
    ).toBe(true);
  });

  it('dates the stamp in the time zone of the venue', () => {
    expect(planVisitAfter(0).stamp.localDate).toBe('2027-03-02');
  });

  it('keeps the first visit on the stamp after a later counted visit', () => {
    expect(
      planVisitAfter(millisecondsInDay, planVisitAfter(0)).stamp,
    ).toMatchObject({ firstVisitId: 'visit-0', visitCount: 2 });
  });
});

describe('ratings', () => {
  it('stores a repeated highlight once', () => {
    const visit = applyRating(
      planVisitAfter(0).visit,
      { score: 4, highlights: ['value', 'value'], comment: '' },
      venue,
      START_TIME,
    );

    expect(visit.highlights).toEqual(['value']);
  });

  it('returns an average of 0 after the only review is removed', () => {
    const review = { rating: 4, highlights: [] };

    const aggregates = adjustRatingAggregates(
      adjustRatingAggregates(venue, review, 1),
      review,
      -1,
    );

    expect(aggregates).toMatchObject({ ratingAvg: 0, ratingCount: 0 });
  });

  it('lists named highlights by descending count', () => {
    const highlightCounts = { coffee: 2, service: 0, space: 5, value: 0 };

    expect(
      listTopHighlights({ ...venue, highlightCounts }).map(
        ({ highlight }) => highlight,
      ),
    ).toEqual(['space', 'coffee']);
  });
});

describe('predictRatingAudience', () => {
  const records = planVisitAfter(0);
  const scannedVisit = records.visit;
  const ratedVisit = { ...scannedVisit, rating: 5 };
  const repeatVisit = planVisitAfter(1, records).visit;

  it.each([
    ['a first visit', {}, 'public'],
    ['an owner', { isOwner: true }, 'owner'],
    ['a recent unrated scan', { visits: [scannedVisit] }, 'public'],
    ['a second rating within 24 h', { visits: [ratedVisit] }, 'repeat'],
    [
      'a rating on the next day',
      { visits: [ratedVisit], now: START_TIME + millisecondsInDay },
      'public',
    ],
    [
      'an uncounted visit',
      { visits: [repeatVisit], visitId: repeatVisit.id },
      'repeat',
    ],
    ['a visit that has not synced', { visitId: 'unknown' }, 'public'],
  ])('predicts the audience of %s', (_, overrides, expected) => {
    const context = {
      visits: [],
      visitId: undefined,
      isOwner: false,
      now: START_TIME + millisecondsInHour,
      ...overrides,
    };

    expect(predictRatingAudience(context)).toBe(expected);
  });
});

it('counts only counted visits per venue in a city summary', () => {
  const records = planVisitAfter(0);

  const summary = summarizeCity(
    [records.visit, planVisitAfter(1, records).visit],
    venue.citySlug,
  );

  expect(summary.venues).toEqual([
    { venueId: venue.id, venueName: venue.name, visitCount: 1 },
  ]);
});
