import type { WantedBean } from '../../../domain/matching/types';
import { defineTrigger } from '../shared/defineTrigger';
import {
  deleteUnusedLocation,
  updateWantSubscription,
} from './wantSubscriptions';

export const onWantedBeanWritten = defineTrigger<WantedBean>(
  'wanted',
  async ({ documentId, before, after }) => {
    const userId = (after ?? before)?.userId;
    if (!userId) {
      return;
    }
    await updateWantSubscription(userId, documentId);
    if (!after) {
      await deleteUnusedLocation(userId);
    }
  },
);
