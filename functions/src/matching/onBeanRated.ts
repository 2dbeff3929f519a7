import type { Bean } from '../../../domain/beans/types';
import type { BeanRating } from '../../../domain/matching/types';
import { awardMiles } from '../miles/awardMiles';
import { firestore } from '../shared/admin';
import { defineTrigger } from '../shared/defineTrigger';
import { findDocument } from '../shared/documents';
import { findLiveUser } from '../shared/findLiveUser';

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
      const user = await findLiveUser(rating.userId, transaction);
      const bean = await findDocument<Bean>(
        `beans/${rating.beanId}`,
        transaction,
      );
      if (user && bean) {
        await awardMiles(transaction, user, [
          {
            kind: 'rating',
            refId: `bean_${bean.id}`,
            subjectName: bean.name,
            createdAt: rating.createdAt,
          },
        ]);
      }
    });
  },
);
