import { isDeepStrictEqual } from 'node:util';
import { encodeDocument } from '../../../domain/shared/documentTimes';
import {
  MAX_BAR_ITEM_COUNT,
  summarizeBar,
} from '../../../domain/venues/barItems';
import { computeQueryFields } from '../../../domain/venues/queryFields';
import type { BarItem, Venue } from '../../../domain/venues/types';
import { firestore } from '../shared/admin';
import { defineTrigger } from '../shared/defineTrigger';
import { findDocument, listDocuments } from '../shared/documents';

/** Recomputes the venue's `barSummary`, so the map filters without reading bar items. */
export const onBarItemWritten = defineTrigger<BarItem>(
  'barItems',
  async ({ before, after }) => {
    const barItem = after ?? before;
    if (!barItem) {
      return;
    }
    const reference = firestore.doc(`venues/${barItem.venueId}`);
    const activeItems = firestore
      .collection('barItems')
      .where('venueId', '==', barItem.venueId)
      .where('active', '==', true)
      .orderBy('sinceAt', 'desc')
      .limit(MAX_BAR_ITEM_COUNT);
    await firestore.runTransaction(async transaction => {
      const venue = await findDocument<Venue>(reference.path, transaction);
      const barSummary = summarizeBar(
        await listDocuments<BarItem>(activeItems, transaction),
      );
      if (venue && !isDeepStrictEqual(venue.barSummary, barSummary)) {
        const { barBeanIds } = computeQueryFields({ ...venue, barSummary });
        transaction.update(
          reference,
          encodeDocument({ barSummary, barBeanIds }),
        );
      }
    });
  },
);
