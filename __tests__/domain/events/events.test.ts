import { millisecondsInDay } from 'date-fns/constants';
import {
  countEventDays,
  getEventPhase,
} from '../../../domain/events/eventSchedule';
import { eventDetailsSchema } from '../../../domain/events/schemas';
import {
  partitionEventsByDistance,
  selectMapEvents,
} from '../../../domain/events/selectEvents';
import { createViewport } from '../../../domain/map/viewport';
import { buildEvent } from '../../support/venueBuilders';

const PRAGUE = { lat: 50.08, lon: 14.42 };
const viewport = createViewport(PRAGUE, 2000);

it('selects only the events in a viewport that has some', () => {
  const localEvent = buildEvent(PRAGUE);

  expect(
    selectMapEvents([buildEvent({ lat: 52, lon: 13 }), localEvent], viewport),
  ).toEqual({ isInViewport: true, events: [localEvent] });
});

it('selects the 5 nearest events for a viewport without any, however far away', () => {
  const events = [140, 20, -120, 60, 100, 40, 80].map(lon =>
    buildEvent({ lat: 50, lon }),
  );

  expect(
    selectMapEvents(events, viewport).events.map(event => event.lon),
  ).toEqual([20, 40, 60, 80, 100]);
});

it('orders nearby events by start time and distant ones by distance', () => {
  const events = [
    buildEvent({ id: 'tokyo', lat: 35.7, lon: 139.7, startsAt: 1 }),
    buildEvent({ id: 'later', ...PRAGUE, startsAt: 3 }),
    buildEvent({ id: 'berlin', lat: 52.5, lon: 13.4, startsAt: 4 }),
    buildEvent({ id: 'sooner', lat: 50.2, lon: 14.4, startsAt: 2 }),
  ];

  expect(partitionEventsByDistance(events, PRAGUE)).toMatchObject({
    nearbyEvents: [{ id: 'sooner' }, { id: 'later' }],
    distantEvents: [{ id: 'berlin' }, { id: 'tokyo' }],
  });
});

it.each([
  [999, 'upcoming'],
  [1000, 'running'],
  [2000, 'ended'],
])('has the phase at %d of %s', (now, expected) => {
  expect(getEventPhase(buildEvent({ startsAt: 1000, endsAt: 2000 }), now)).toBe(
    expected,
  );
});

it.each([
  [
    'a morning that spans midnight UTC',
    '2027-01-11T08:00+09:00',
    '2027-01-11T16:00+09:00',
    1,
  ],
  [
    'an evening that ends after midnight',
    '2027-01-11T20:00+09:00',
    '2027-01-12T01:00+09:00',
    1,
  ],
  ['a festival', '2027-01-11T10:00+09:00', '2027-01-13T18:00+09:00', 3],
])('counts the local days of %s', (_, start, end, expected) => {
  expect(
    countEventDays(
      buildEvent({
        startsAt: Date.parse(start),
        endsAt: Date.parse(end),
        timeZone: 'Asia/Tokyo',
      }),
    ),
  ).toBe(expected);
});

it.each([
  [2, 1, 'endsBeforeStart'],
  [-2, -1, 'endsInPast'],
  [1, 33, 'tooLong'],
])('refuses an event from day %d to day %d', async (startDay, endDay, code) => {
  const event = buildEvent({
    startsAt: Date.now() + startDay * millisecondsInDay,
    endsAt: Date.now() + endDay * millisecondsInDay,
  });

  await expect(eventDetailsSchema.validate(event)).rejects.toMatchObject({
    message: { code: `events:validation.${code}` },
  });
});
