import { festivalRequestSchema } from '../../../domain/curation/schemas';
import { firestore } from '../shared/admin';
import { defineCallable } from '../shared/defineCallable';
import { requireEligibleCity } from '../venues/resolveVenueListing';
import { scheduleEvent } from './scheduleEvent';

/** Creates or updates a festival that has no venue. */
export const saveFestival = defineCallable({
  access: 'curator',
  schema: festivalRequestSchema,
  async handleCall({ eventId, festival: { citySlug, position, ...details } }) {
    const city = requireEligibleCity(citySlug, position);

    await firestore.runTransaction(transaction =>
      scheduleEvent(transaction, eventId, {
        ...details,
        ...position,
        kind: 'festival',
        venueId: null,
        city: city.name,
        timeZone: city.timeZone,
      }),
    );
  },
});
