import type { Bean } from '../../../domain/beans/types';
import type { BeanRating } from '../../../domain/matching/types';
import { awardMilesToLiveUser } from '../miles/awardMilesToLiveUser';
import { firestore } from '../shared/admin';
import { defineTrigger } from '../shared/defineTrigger';
import { findDocument } from '../shared/documents';

/**
 * Awards Miles for a user's first rating of a catalog bean. A personal bean
 * earns none, because a user can create any number of them.
 */
export const onBeanRated = defineTrigger<BeanRating>(
  'beanRatings',
  async ({ before, after: rating }) => {
    if (before || !rating) {
      return;
    }
    await firestore.runTransaction(async transaction => {
      const bean = await findDocument<Bean>(
        `beans/${rating.beanId}`,
        transaction,
      );
      if (bean) {
        await awardMilesToLiveUser(transaction, rating.userId, {
          kind: 'rating',
          refId: `bean_${bean.id}`,
          subjectName: bean.name,
          createdAt: rating.createdAt,
        });
      }
    });
  },
);
