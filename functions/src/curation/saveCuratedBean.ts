import { FieldValue } from 'firebase-admin/firestore';
import { buildCatalogBean } from '../../../domain/business/catalogBean';
import { beanRequestSchema } from '../../../domain/curation/schemas';
import { encodeDocument } from '../../../domain/shared/documentTimes';
import { firestore } from '../shared/admin';
import { createRefusal } from '../shared/createRefusal';
import { defineCallable } from '../shared/defineCallable';
import { requireUnclaimedVenue } from './preconditions';

/** Creates or replaces a bean of an unclaimed venue. */
export const saveCuratedBean = defineCallable({
  access: 'curator',
  schema: beanRequestSchema,
  handleCall: ({ venueId, beanId, input }) =>
    firestore.runTransaction(async transaction => {
      const reference = firestore.doc(`beans/${beanId}`);
      const venue = await requireUnclaimedVenue(venueId, transaction);
      const storedBean = await transaction.get(reference);
      if (storedBean.exists && storedBean.get('ownerVenueId') !== venueId) {
        throw createRefusal(
          'permission-denied',
          'forbidden',
          `bean ${beanId} belongs to another venue`,
        );
      }

      transaction.set(reference, {
        ...encodeDocument(buildCatalogBean(beanId, input, venue)),
        updatedAt: FieldValue.serverTimestamp(),
      });
    }),
});
