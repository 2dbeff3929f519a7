import type { WantLocation } from '../../../domain/business/wantAlerts';
import { defineTrigger } from '../shared/defineTrigger';
import {
  deleteUnusedLocation,
  queryWantedBeans,
  updateWantSubscription,
} from './wantSubscriptions';

export const onWantLocationWritten = defineTrigger<WantLocation>(
  'wantLocations',
  async ({ documentId: userId, before, after }) => {
    if (before?.lat === after?.lat && before?.lon === after?.lon) {
      return;
    }
    const { docs, empty } = await queryWantedBeans(userId).select().get();
    await Promise.all(docs.map(({ id }) => updateWantSubscription(userId, id)));
    if (after && empty) {
      await deleteUnusedLocation(userId);
    }
  },
);
