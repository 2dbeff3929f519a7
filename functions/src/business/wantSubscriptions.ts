import type { Query } from 'firebase-admin/firestore';
import {
  buildWantSubscription,
  type WantLocation,
} from '../../../domain/business/wantAlerts';
import type { WantedBean } from '../../../domain/matching/types';
import { encodeDocument } from '../../../domain/shared/documentTimes';
import { firestore } from '../shared/admin';
import { findDocument } from '../shared/documents';
import { findLiveUser } from '../shared/findLiveUser';

/** The filter on `radiusKm` excludes tombstones. */
export function queryWantedBeans(userId: string): Query {
  return firestore
    .collection('wanted')
    .where('userId', '==', userId)
    .where('radiusKm', '>', 0);
}

/** Makes the subscription agree with the current wanted bean and location. */
export async function updateWantSubscription(
  userId: string,
  wantedBeanId: string,
): Promise<void> {
  const reference = firestore.doc(`wantSubscriptions/${wantedBeanId}`);

  await firestore.runTransaction(async transaction => {
    const [user, wantedBean, location] = await Promise.all([
      findLiveUser(userId, transaction),
      findDocument<WantedBean>(`wanted/${wantedBeanId}`, transaction),
      findDocument<WantLocation>(`wantLocations/${userId}`, transaction),
    ]);
    if (user && wantedBean && location) {
      transaction.set(
        reference,
        encodeDocument(buildWantSubscription(wantedBean, location)),
      );
    } else {
      transaction.delete(reference);
    }
  });
}

/** Deletes the location of a user who has no wanted bean. */
export async function deleteUnusedLocation(userId: string): Promise<void> {
  await firestore.runTransaction(async transaction => {
    const { empty } = await transaction.get(queryWantedBeans(userId).limit(1));
    if (empty) {
      transaction.delete(firestore.doc(`wantLocations/${userId}`));
    }
  });
}
