import { tz } from '@date-fns/tz';
import { endOfDay } from 'date-fns/endOfDay';
import { parseISO } from 'date-fns/parseISO';
import { uniq } from 'es-toolkit';
import type { Bean } from '../../../domain/beans/types';
import {
  isWithinWantRadius,
  listSubscriptionCells,
  type WantSubscription,
} from '../../../domain/business/wantAlerts';
import { getLocalDate, type LocalDate } from '../../../domain/shared/localDate';
import type { Venue } from '../../../domain/venues/types';
import { createNotification } from '../notifications/createNotification';
import { firestore } from '../shared/admin';
import { decodeSnapshot } from '../shared/documents';
import { findLiveUser } from '../shared/findLiveUser';
import { getUserLocalDate } from '../shared/getUserLocalDate';
import { writeVenueDay } from './venueDays';

const SUBSCRIPTION_PAGE_SIZE = 100;

interface BarActivation {
  venue: Venue;
  bean: Bean;
  activatedAt: number;
}

/** The event key holds the bean and the user's date, so no venue or retry can add a second alert. */
async function alertUser(
  userId: string,
  { venue, bean, activatedAt }: BarActivation,
): Promise<void> {
  const user = await findLiveUser(userId);
  if (!user) {
    return;
  }

  await firestore.runTransaction(transaction =>
    createNotification(transaction, {
      userId,
      eventKey: `${bean.id}_${getUserLocalDate(user, activatedAt)}`,
      content: {
        kind: 'wantAlert',
        venueId: venue.id,
        venueName: venue.name,
        beanId: bean.id,
        beanName: bean.name,
      },
    }),
  );
}

/** Recounts instead of incrementing, so that a page of alerts does not contend for one document. */
async function recountAlerts(
  venue: Venue,
  localDate: LocalDate,
): Promise<void> {
  const dayStart = parseISO(localDate, { in: tz(venue.timeZone) });
  const countQuery = firestore
    .collection('notifications')
    .where('kind', '==', 'wantAlert')
    .where('venueId', '==', venue.id)
    .where('createdAt', '>=', new Date(dayStart.getTime()))
    .where('createdAt', '<=', new Date(endOfDay(dayStart).getTime()))
    .count();

  await firestore.runTransaction(async transaction => {
    const { count } = (await transaction.get(countQuery)).data();
    writeVenueDay(transaction, venue.id, localDate, { wantAlertCount: count });
  });
}

/** Alerts each user whose radius for the bean includes the venue. Idempotent. */
export async function sendWantAlerts(activation: BarActivation): Promise<void> {
  const { venue, bean, activatedAt } = activation;
  const pageQuery = firestore
    .collection('wantSubscriptions')
    .where('beanId', '==', bean.id)
    .where('cells', 'array-contains-any', listSubscriptionCells(venue))
    .limit(SUBSCRIPTION_PAGE_SIZE);

  let page = await pageQuery.get();
  if (page.empty) {
    return;
  }
  while (!page.empty) {
    await Promise.all(
      page.docs
        .flatMap(snapshot => decodeSnapshot<WantSubscription>(snapshot) ?? [])
        .filter(subscription => isWithinWantRadius(subscription, venue))
        .map(({ userId }) => alertUser(userId, activation)),
    );
    page = await pageQuery.startAfter(page.docs.at(-1)).get();
  }

  const sendingDates = [activatedAt, Date.now()].map(timeMs =>
    getLocalDate(timeMs, venue.timeZone),
  );
  for (const localDate of uniq(sendingDates)) {
    await recountAlerts(venue, localDate);
  }
}
