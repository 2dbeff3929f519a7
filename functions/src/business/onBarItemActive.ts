import type { Bean } from '../../../domain/beans/types';
import type { BarItem, Venue } from '../../../domain/venues/types';
import { defineTrigger } from '../shared/defineTrigger';
import { findDocument } from '../shared/documents';
import { sendWantAlerts } from './sendWantAlerts';

/** An item that an operator imported has no `updatedAt`. */
type StoredBarItem = BarItem & { updatedAt?: number };

/** Sends Want alerts when a bar item is created active or is reactivated at a vetted venue. */
export const onBarItemActive = defineTrigger<StoredBarItem>(
  'barItems',
  async ({ documentId, before, after }) => {
    if (!after?.active || before?.active) {
      return;
    }
    const [currentItem, venue, bean] = await Promise.all([
      findDocument<BarItem>(`barItems/${documentId}`),
      findDocument<Venue>(`venues/${after.venueId}`),
      findDocument<Bean>(`beans/${after.beanId}`),
    ]);
    if (currentItem?.active && venue?.status === 'vetted' && bean) {
      // An owner may backdate `sinceAt`; `updatedAt` is always the server's time.
      await sendWantAlerts({
        venue,
        bean,
        activatedAt: after.updatedAt ?? after.sinceAt,
      });
    }
  },
);
