import { FieldValue } from 'firebase-admin/firestore';
import { barItemRequestSchema } from '../../../domain/curation/schemas';
import { getBarItemId } from '../../../domain/venues/barItems';
import { firestore } from '../shared/admin';
import { defineCallable } from '../shared/defineCallable';
import { requireDocument, requireUnclaimedVenue } from './preconditions';

/** Puts a bean on the bar of an unclaimed venue, or takes it off. */
export const saveCuratedBarItem = defineCallable({
  access: 'curator',
  schema: barItemRequestSchema,
  handleCall: barItem =>
    firestore.runTransaction(async transaction => {
      await requireUnclaimedVenue(barItem.venueId, transaction);
      if (barItem.active) {
        await requireDocument(`beans/${barItem.beanId}`, transaction);
      }

      transaction.set(firestore.doc(`barItems/${getBarItemId(barItem)}`), {
        ...barItem,
        sinceAt: FieldValue.serverTimestamp(),
        updatedAt: FieldValue.serverTimestamp(),
      });
    }),
});
