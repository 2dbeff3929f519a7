import {
  listDayIntervals,
  proposeDayIntervals,
  replaceDayIntervals,
} from '../../../domain/venues/editOpeningHours';
import { groupDaysByHours } from '../../../domain/venues/groupDaysByHours';
import {
  WEEKDAYS,
  getOpeningState,
  isVenueOpen,
} from '../../../domain/venues/openingHours';

// 2027-01-11 is a Monday.
function buildInterval(weekday, opensAt, closesAt) {
  return { weekday, opensAt, closesAt };
}

const SPLIT_MONDAY = [
  buildInterval(1, '08:00', '12:00'),
  buildInterval(1, '14:00', '18:00'),
];

describe('isVenueOpen', () => {
  it.each([
    ['07:59', false],
    ['08:00', true],
    ['11:59', true],
    ['12:00', false],
    ['14:00', true],
    ['18:00', false],
  ])('evaluates a split day at %s', (time, expected) => {
    expect(
      isVenueOpen(
        SPLIT_MONDAY,
        'Europe/Prague',
        new Date(`2027-01-11T${time}+01:00`),
      ),
    ).toBe(expected);
  });

  it.each([
    ['Asia/Tokyo', '2027-01-10T23:30Z'],
    ['America/Los_Angeles', '2027-01-12T01:30Z'],
    ['Asia/Kathmandu', '2027-01-11T02:15Z'],
  ])('uses the weekday and clock of %s', (timeZone, instant) => {
    expect(isVenueOpen(SPLIT_MONDAY, timeZone, new Date(instant))).toBe(true);
  });

  it('is closed on a day without an interval', () => {
    expect(
      isVenueOpen(SPLIT_MONDAY, 'UTC', new Date('2027-01-12T09:00Z')),
    ).toBe(false);
  });

  it.each([
    ['2027-01-11T01:59Z', true],
    ['2027-01-11T02:00Z', false],
    ['2027-01-10T01:00Z', false],
  ])('continues a Sunday night into Monday only: %s', (instant, expected) => {
    expect(
      isVenueOpen(
        [buildInterval(7, '20:00', '02:00')],
        'UTC',
        new Date(instant),
      ),
    ).toBe(expected);
  });

  it('follows the wall clock on the day that summer time starts', () => {
    expect(
      isVenueOpen(
        [buildInterval(7, '08:00', '12:00')],
        'Europe/Prague',
        new Date('2027-03-28T06:00Z'),
      ),
    ).toBe(true);
  });

  it.each(['00:00', '24:00'])(
    'reads the closing time %s as the end of the day',
    closesAt => {
      expect(
        isVenueOpen(
          [buildInterval(1, '00:00', closesAt)],
          'UTC',
          new Date('2027-01-11T23:59Z'),
        ),
      ).toBe(true);
    },
  );

  it('is false for unknown hours', () => {
    expect(isVenueOpen([], 'UTC', new Date())).toBe(false);
  });
});

describe('getOpeningState', () => {
  it.each([
    ['2027-01-11T09:00Z', 'open', { time: '12:00', minutesUntil: 180 }],
    ['2027-01-11T12:30Z', 'closed', { time: '14:00', dayOffset: 0 }],
    ['2027-01-10T23:00Z', 'closed', { time: '08:00', dayOffset: 1 }],
    [
      '2027-01-11T19:00Z',
      'closed',
      { time: '08:00', dayOffset: 7, weekday: 1 },
    ],
  ])('names the next change at %s', (instant, status, nextChange) => {
    expect(
      getOpeningState(SPLIT_MONDAY, 'UTC', new Date(instant)),
    ).toMatchObject({ status, nextChange });
  });

  it('joins adjoining intervals', () => {
    const openingHours = [
      buildInterval(1, '08:00', '00:00'),
      buildInterval(2, '00:00', '03:00'),
    ];

    expect(
      getOpeningState(openingHours, 'UTC', new Date('2027-01-11T22:00Z')),
    ).toMatchObject({ nextChange: { time: '03:00' } });
  });

  it('recognizes a venue that never closes', () => {
    const openingHours = WEEKDAYS.map(weekday =>
      buildInterval(weekday, '00:00', '00:00'),
    );

    expect(getOpeningState(openingHours, 'UTC', new Date())).toEqual({
      status: 'alwaysOpen',
    });
  });

  it('distinguishes unknown hours from closed', () => {
    expect(getOpeningState([], 'UTC', new Date())).toEqual({
      status: 'unknown',
    });
  });
});

it('groups consecutive days with equal hours, but not across a closed day', () => {
  const openingHours = [1, 2, 4].map(weekday =>
    buildInterval(weekday, '08:00', '18:00'),
  );

  expect(groupDaysByHours(openingHours)).toMatchObject([
    { firstWeekday: 1, lastWeekday: 2 },
    { firstWeekday: 4, lastWeekday: 4 },
  ]);
});

it('proposes the hours of the previous open day for a day that is switched on', () => {
  const openingHours = replaceDayIntervals(
    SPLIT_MONDAY,
    3,
    proposeDayIntervals(SPLIT_MONDAY, 3),
  );

  expect(listDayIntervals(openingHours, 3)).toEqual([
    buildInterval(3, '08:00', '12:00'),
    buildInterval(3, '14:00', '18:00'),
  ]);
});
