import { object } from 'yup';
import {
  STATISTICS_DAY_COUNT,
  summarizeStatistics,
  type VenueDay,
} from '../../../domain/business/statistics';
import { idSchema } from '../../../domain/shared/fieldSchemas';
import { getLocalDate } from '../../../domain/shared/localDate';
import { firestore } from '../shared/admin';
import { defineCallable } from '../shared/defineCallable';
import { listDocuments } from '../shared/documents';
import { requireOwnedVenue } from './requireOwnedVenue';

/** Reads the caller, the venue and at most one document for each of 60 days. */
export const getVenueStatistics = defineCallable({
  access: 'user',
  schema: object({ venueId: idSchema }),
  async handleCall({ venueId }, caller) {
    const venue = await requireOwnedVenue(venueId, caller);
    const latestDays = await listDocuments<VenueDay>(
      firestore
        .collection('venueDays')
        .where('venueId', '==', venueId)
        .orderBy('localDate', 'desc')
        .limit(2 * STATISTICS_DAY_COUNT),
    );

    return summarizeStatistics(
      latestDays,
      getLocalDate(Date.now(), venue.timeZone),
    );
  },
});
