import { millisecondsInDay } from 'date-fns/constants';
import { number, object, ref, type ObjectSchema } from 'yup';
import {
  REQUIRED_MESSAGE,
  createEnumSchema,
  createOptionalTextSchema,
  createTextSchema,
} from '../shared/fieldSchemas';
import { MAX_BODY_LENGTH, MAX_TITLE_LENGTH } from '../shared/limits';
import type { Venue } from '../venues/types';
import { EVENT_KINDS, type EventDetails, type EventLocation } from './types';

const MAX_EVENT_DURATION_DAYS = 31;
/** A Firestore timestamp ends with the year 9999. */
const MAX_START_TIME_MS = Date.UTC(9999, 0);

export const eventDetailsSchema = object({
  kind: createEnumSchema(EVENT_KINDS),
  title: createTextSchema(MAX_TITLE_LENGTH),
  description: createOptionalTextSchema(MAX_BODY_LENGTH),
  startsAt: number()
    .integer()
    .max(MAX_START_TIME_MS)
    .required(REQUIRED_MESSAGE),
  endsAt: number()
    .integer()
    .required(REQUIRED_MESSAGE)
    .moreThan(ref('startsAt'), { code: 'events:validation.endsBeforeStart' })
    .test({
      name: 'future',
      message: { code: 'events:validation.endsInPast' },
      test: endsAt => endsAt > Date.now(),
    })
    .when('startsAt', ([startsAt], schema) =>
      schema.max(
        Number(startsAt) + MAX_EVENT_DURATION_DAYS * millisecondsInDay,
        {
          code: 'events:validation.tooLong',
          limit: MAX_EVENT_DURATION_DAYS,
        },
      ),
    ),
}) satisfies ObjectSchema<EventDetails>;

/** The security rules require these values on an event that a venue's owner writes. */
export function getEventLocation({
  id,
  name,
  lat,
  lon,
  city,
  timeZone,
}: Venue): EventLocation {
  return { venueId: id, locationName: name, lat, lon, city, timeZone };
}
