import { eventRequestSchema } from '../../../domain/curation/schemas';
import { getEventLocation } from '../../../domain/events/schemas';
import { firestore } from '../shared/admin';
import { defineCallable } from '../shared/defineCallable';
import { requireListedVenue, requireUnclaimedVenue } from './preconditions';
import { scheduleEvent } from './scheduleEvent';

/** Creates or updates an event at an unclaimed venue. */
export const saveCuratedEvent = defineCallable({
  access: 'curator',
  schema: eventRequestSchema,
  handleCall: ({ eventId, venueId, details }) =>
    firestore.runTransaction(async transaction => {
      const venue = await requireUnclaimedVenue(venueId, transaction);
      requireListedVenue(venue);
      await scheduleEvent(transaction, eventId, {
        ...details,
        ...getEventLocation(venue),
      });
    }),
});
