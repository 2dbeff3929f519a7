import { TZDate } from '@date-fns/tz';
import { addDays } from 'date-fns/addDays';
import { addHours } from 'date-fns/addHours';
import { setHours } from 'date-fns/setHours';
import { startOfDay } from 'date-fns/startOfDay';
import { getEventLocation } from '../../domain/events/schemas';
import {
  getEventInterestId,
  type CoffeeEvent,
  type EventInterest,
  type EventLocation,
} from '../../domain/events/types';
import { COMMUNITY_MEMBERS } from './communityMembers';
import type { SeedContext } from './seedContext';
import { getSeedVenue } from './venues/seedVenueList';

interface SeedEvent extends Pick<
  CoffeeEvent,
  'id' | 'kind' | 'title' | 'description'
> {
  location: EventLocation;
  schedule: { dayOffset: number; hour: number; durationHours: number };
  interestedUserIds: string[];
}

const MEMBER_IDS = Object.keys(COMMUNITY_MEMBERS);

function locateAtVenue(venueId: string): EventLocation {
  return getEventLocation(getSeedVenue(venueId));
}

const EVENTS: SeedEvent[] = [
  {
    id: 'ethiopia-cupping',
    kind: 'cupping',
    title: 'New-crop Ethiopia cupping',
    description:
      'Eight fresh lots from Guji, Sidama and Yirgacheffe on one table, washed beside natural. We show you how to slurp, so no experience is needed.\n\nFree entry. Please skip the perfume.',
    location: locateAtVenue('paper-crane'),
    schedule: { dayOffset: 2, hour: 17, durationHours: 1.5 },
    interestedUserIds: MEMBER_IDS.slice(0, 6),
  },
  {
    id: 'pour-over-basics',
    kind: 'workshop',
    title: 'Pour-over basics',
    description:
      'Grind, ratio and pouring, one change at a time. Everybody brews three cups and takes a bag home.',
    location: locateAtVenue('lantern-room'),
    schedule: { dayOffset: 6, hour: 10, durationHours: 2 },
    interestedUserIds: ['regular-drinker', ...MEMBER_IDS.slice(0, 3)],
  },
  {
    id: 'prague-filter-days',
    kind: 'festival',
    title: 'Prague Filter Days',
    description:
      'Forty roasters, a brewers’ cup and talks by producers, over three days in an old market hall.',
    location: {
      venueId: null,
      locationName: 'Holešovice Market, Hall 13',
      city: 'Prague',
      timeZone: 'Europe/Prague',
      lat: 50.0993,
      lon: 14.4461,
    },
    schedule: { dayOffset: 13, hour: 10, durationHours: 56 },
    interestedUserIds: ['regular-drinker', ...MEMBER_IDS],
  },
  {
    id: 'latte-art-evening',
    kind: 'workshop',
    title: 'Latte art evening',
    description: 'From steaming milk to your first tulip, on our bar machine.',
    location: locateAtVenue('bloom-karlin'),
    schedule: { dayOffset: 4, hour: 18, durationHours: 2 },
    interestedUserIds: MEMBER_IDS.slice(0, 2),
  },
  {
    id: 'berlin-bean-week',
    kind: 'festival',
    title: 'Berlin Bean Week',
    description: 'Open roasteries, guest bars and a cupping marathon.',
    location: {
      venueId: null,
      locationName: 'Alte Turbinenhalle',
      city: 'Berlin',
      timeZone: 'Europe/Berlin',
      lat: 52.5112,
      lon: 13.4203,
    },
    schedule: { dayOffset: -1, hour: 10, durationHours: 105 },
    interestedUserIds: MEMBER_IDS.slice(2, 7),
  },
  {
    id: 'roasting-101',
    kind: 'workshop',
    title: 'Roast your own batch',
    description:
      'Follow one coffee from green to first crack on a sample roaster.',
    location: locateAtVenue('wisla-roasters'),
    schedule: { dayOffset: 9, hour: 11, durationHours: 3 },
    interestedUserIds: ['piotr'],
  },
  {
    id: 'melange-cupping',
    kind: 'cupping',
    title: 'Old Vienna, new Vienna',
    description:
      'Classic dark blends beside this season’s light roasts, tasted blind.',
    location: locateAtVenue('ringstrasse-roasters'),
    schedule: { dayOffset: 5, hour: 16, durationHours: 1 },
    interestedUserIds: ['felix'],
  },
  {
    id: 'gesha-cupping',
    kind: 'cupping',
    title: 'Five Geshas, five farms',
    description: 'One variety, from Panama to Ethiopia.',
    location: locateAtVenue('kumo-roastery'),
    schedule: { dayOffset: 8, hour: 14, durationHours: 1 },
    interestedUserIds: [],
  },
];

function buildSeedEvent(
  { location, schedule, interestedUserIds, ...fields }: SeedEvent,
  now: number,
): CoffeeEvent {
  const day = addDays(
    startOfDay(new TZDate(now, location.timeZone)),
    schedule.dayOffset,
  );
  const start = setHours(day, schedule.hour);
  return {
    ...fields,
    ...location,
    startsAt: start.getTime(),
    endsAt: addHours(start, schedule.durationHours).getTime(),
    status: 'scheduled',
    interestedCount: interestedUserIds.length,
  };
}

export async function seedEvents({
  now,
  writeDocuments,
}: SeedContext): Promise<void> {
  await writeDocuments(
    'events',
    EVENTS.map(event => buildSeedEvent(event, now)),
  );
  await writeDocuments<EventInterest>(
    'eventInterests',
    EVENTS.flatMap(({ id: eventId, interestedUserIds }) =>
      interestedUserIds.map(userId => ({
        id: getEventInterestId(userId, eventId),
        userId,
        eventId,
        createdAt: now,
      })),
    ),
  );
}
