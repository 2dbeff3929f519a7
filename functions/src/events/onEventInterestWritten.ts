import type { EventInterest } from '../../../domain/events/types';
import { firestore } from '../shared/admin';
import { defineTrigger } from '../shared/defineTrigger';

/** Recounts instead of incrementing, so a repeated delivery changes nothing. */
export const onEventInterestWritten = defineTrigger<EventInterest>(
  'eventInterests',
  async ({ before, after }) => {
    const interest = after ?? before;
    if (!interest) {
      return;
    }
    const reference = firestore.doc(`events/${interest.eventId}`);
    const countQuery = firestore
      .collection('eventInterests')
      .where('eventId', '==', interest.eventId)
      .count();
    await firestore.runTransaction(async transaction => {
      const event = await transaction.get(reference);
      const { count } = (await transaction.get(countQuery)).data();
      if (event.exists && event.get('interestedCount') !== count) {
        transaction.update(reference, { interestedCount: count });
      }
    });
  },
);
