import type { Bean } from '../../domain/beans/types';
import {
  getUserBeanDocumentId,
  type BeanRating,
  type TasteAnswers,
} from '../../domain/matching/types';
import { firestore } from '../../functions/src/shared/admin';
import { buildBean, buildTasteAnswers } from './beanBuilders';
import { storeDocument } from './database';
import { registerTeardown } from './teardown';

export function createBean(overrides: Partial<Bean> = {}): Promise<Bean> {
  return storeDocument('beans', {
    ...buildBean(overrides),
    updatedAt: Date.now(),
  });
}

/** Deletes the bean after the test, so that it cannot outrank the beans of a later one. */
export async function createTemporaryBean(
  overrides: Partial<Bean> = {},
): Promise<Bean> {
  const bean = await createBean(overrides);
  registerTeardown(() => firestore.doc(`beans/${bean.id}`).delete());
  return bean;
}

export function createTasteProfile(
  userId: string,
  overrides: Partial<TasteAnswers> = {},
): Promise<TasteAnswers> {
  return storeDocument('tasteProfiles', {
    ...buildTasteAnswers(overrides),
    id: userId,
    userId,
    updatedAt: Date.now(),
  });
}

export function createBeanRating(
  rating: Pick<BeanRating, 'userId' | 'beanId' | 'score'>,
): Promise<BeanRating> {
  return storeDocument('beanRatings', {
    ...rating,
    id: getUserBeanDocumentId(rating.userId, rating.beanId),
    createdAt: Date.now(),
    updatedAt: Date.now(),
  });
}
