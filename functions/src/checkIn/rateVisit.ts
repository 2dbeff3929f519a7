import { canRateVisit } from '../../../domain/checkIn/checkInRules';
import { applyRating } from '../../../domain/checkIn/planVisit';
import { rateVisitSchema } from '../../../domain/checkIn/schemas';
import { createRefusal } from '../shared/createRefusal';
import { defineCallable } from '../shared/defineCallable';
import { runVisitTransaction } from './runVisitTransaction';
import {
  readVisitHistory,
  requireOwnVisit,
  requireVettedVenue,
  writeVisitRecords,
} from './visitRecords';

/** Rates an earlier visit. Its check-in proved the presence, so no position is needed. */
export const rateVisit = defineCallable({
  access: 'user',
  schema: rateVisitSchema,
  handleCall: ({ requestId, visitId, rating }, caller) =>
    runVisitTransaction(
      caller.user.id,
      requestId,
      async (transaction, user) => {
        const visit = await requireOwnVisit(transaction, user.id, visitId);
        const venue = await requireVettedVenue(transaction, visit.venueId);
        const { visitedVenue, stamp } = await readVisitHistory(
          transaction,
          visit,
        );
        const now = Date.now();
        if (!canRateVisit(visit, now) || !visitedVenue || !stamp) {
          throw createRefusal(
            'failed-precondition',
            'ratingClosed',
            `visit ${visitId} is already rated or too old`,
          );
        }
        return writeVisitRecords(
          transaction,
          { user, venue, isNewVisit: false },
          {
            visit: applyRating(visit, rating, venue, now),
            visitedVenue,
            stamp,
          },
        );
      },
    ),
});
