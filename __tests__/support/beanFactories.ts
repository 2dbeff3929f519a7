import type { Bean } from '../../domain/beans/types';
import {
  getUserBeanDocumentId,
  type BeanRating,
  type TasteAnswers,
} from '../../domain/matching/types';
import { buildBean, buildTasteAnswers } from './beanBuilders';
import { storeDocument } from './database';

export function createBean(overrides: Partial<Bean> = {}): Promise<Bean> {
  return storeDocument('beans', {
    ...buildBean(overrides),
    updatedAt: Date.now(),
  });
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
