import { countVenuesByOffering } from '../../../domain/map/countVenuesByOffering';
import {
  EMPTY_VENUE_FILTER,
  filterVenues,
} from '../../../domain/map/venueFilter';
import { findBestBarScore, sortVenues } from '../../../domain/map/venueOrder';
import { buildTestVenue } from '../../support/venueBuilders';

const MONDAY_NOON_IN_PARIS = new Date('2027-01-11T11:00:00Z');
const beans = [
  { id: 'guji', roasterId: 'roaster', roasterName: 'North Slope' },
  { id: 'huila', roasterId: null, roasterName: 'Kiez' },
];

const venues = [
  buildTestVenue({
    id: 'workCafe',
    lat: 50.001,
    lon: 14,
    ratingAvg: 4.2,
    attributes: { work: true, dog: true, outdoor: false },
    brewMethods: ['espresso'],
    barSummary: [
      { beanId: 'guji', method: 'v60', sinceAt: 0 },
      { beanId: 'guji', method: 'espresso', sinceAt: 0 },
    ],
    openingHours: [{ weekday: 1, opensAt: '08:00', closesAt: '18:00' }],
  }),
  buildTestVenue({
    id: 'dogCafe',
    lat: 50.003,
    lon: 14,
    ratingAvg: 4.5,
    attributes: { work: false, dog: true, outdoor: true },
    brewMethods: ['siphon'],
    barSummary: [{ beanId: 'huila', method: 'siphon', sinceAt: 0 }],
    openingHours: [{ weekday: 2, opensAt: '08:00', closesAt: '18:00' }],
  }),
  buildTestVenue({
    id: 'roaster',
    kind: 'roaster',
    lat: 50.002,
    lon: 14,
    ratingAvg: 4.9,
  }),
];

it.each([
  ['no filter', {}, ['workCafe', 'dogCafe', 'roaster']],
  ['one attribute', { attributes: ['dog'] }, ['workCafe', 'dogCafe']],
  ['all of two attributes', { attributes: ['dog', 'outdoor'] }, ['dogCafe']],
  ['a method that only the bar lists', { brewMethods: ['v60'] }, ['workCafe']],
  [
    'any of two methods',
    { brewMethods: ['espresso', 'siphon'] },
    ['workCafe', 'dogCafe'],
  ],
  ['a bean', { beanId: 'huila' }, ['dogCafe']],
  [
    'a roaster with a venue',
    { roasterName: 'North Slope' },
    ['workCafe', 'roaster'],
  ],
  ['a roaster without a venue', { roasterName: 'Kiez' }, ['dogCafe']],
  ['open now', { isOpenNow: true }, ['workCafe']],
  [
    'two groups that exclude each other',
    { isOpenNow: true, beanId: 'huila' },
    [],
  ],
])('filters by %s', (_, filter, expectedIds) => {
  const result = filterVenues(
    venues,
    { ...EMPTY_VENUE_FILTER, ...filter },
    { beans, now: MONDAY_NOON_IN_PARIS },
  );

  expect(result.map(venue => venue.id)).toEqual(expectedIds);
});

it.each([
  ['distance', ['workCafe', 'roaster', 'dogCafe']],
  ['rating', ['roaster', 'dogCafe', 'workCafe']],
  ['match', ['dogCafe', 'workCafe', 'roaster']],
])('sorts by %s', (order, expectedIds) => {
  const beanScores = new Map([
    ['guji', 70],
    ['huila', 90],
  ]);

  const result = sortVenues(venues, order, {
    origin: { lat: 50, lon: 14 },
    beanScores,
  });

  expect(result.map(venue => venue.id)).toEqual(expectedIds);
});

it('has no best match when the only bean on bar is excluded', () => {
  expect(findBestBarScore(venues[0], new Map([['guji', 0]]))).toBeUndefined();
});

it('counts a venue once per roaster, however many of its bar items match', () => {
  expect(
    Object.fromEntries(
      countVenuesByOffering(venues, beans).countsByRoasterName,
    ),
  ).toEqual({ 'North Slope': 2, Kiez: 1 });
});
