/** Venues and events stored by 1.0.0 can have the zone `Asia/Kolkata`, which Hermes rejects on iOS. */
import { getLocalDate } from '../../../domain/shared/localDate';
import { getLocalWeekday } from '../../../domain/venues/openingHours';
import { getEventFormValues } from '../../../src/hooks/business/eventFormValues';
import { createFormatters } from '../../../src/i18n/createFormatters';

const STORED_TIME_ZONE = 'Asia/Kolkata';
/** 00:30 on Tuesday, 10 March in India. */
const TIME_MS = Date.parse('2026-03-09T19:00:00Z');

const { DateTimeFormat } = Intl;

beforeEach(() => {
  jest.spyOn(Intl, 'DateTimeFormat').mockImplementation((locale, options) => {
    if (options?.timeZone === STORED_TIME_ZONE) {
      throw new RangeError(`Invalid timeZone: ${STORED_TIME_ZONE}`);
    }
    return new DateTimeFormat(locale, options);
  });
});

afterEach(() => jest.restoreAllMocks());

it('computes the local date', () => {
  expect(getLocalDate(TIME_MS, STORED_TIME_ZONE)).toBe('2026-03-10');
});

it('computes the weekday of opening hours, where Monday is 1', () => {
  expect(getLocalWeekday(STORED_TIME_ZONE, new Date(TIME_MS))).toBe(2);
});

it('formats a time', () => {
  const { formatTime } = createFormatters('de');

  expect(formatTime(TIME_MS, STORED_TIME_ZONE)).toMatch(/^0?0:30$/);
});

it('starts a new event on the next local day', () => {
  jest.spyOn(Date, 'now').mockReturnValue(TIME_MS);

  const { startsAt } = getEventFormValues(undefined, STORED_TIME_ZONE);

  expect(getLocalDate(startsAt, STORED_TIME_ZONE)).toBe('2026-03-11');
});

it("translates the name of an event's city", () => {
  const { formatCity } = createFormatters('ja');

  expect(formatCity({ city: 'Kolkata', timeZone: STORED_TIME_ZONE })).toBe(
    'コルカタ',
  );
});
