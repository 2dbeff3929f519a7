import type { BeanRating } from '../../../domain/matching/types';
import { BEAN_RATINGS } from '../../store/matching/collections';
import type { Overlaid } from '../../store/writeQueue/overlay';
import { useSyncedCollection } from '../data/useSyncedCollection';

/** Returns the user's rating of a bean: null without one, undefined until the ratings are loaded. */
export function useBeanRating(
  beanId: string | null,
): Overlaid<BeanRating> | null | undefined {
  const ratings = useSyncedCollection(BEAN_RATINGS).data;
  return ratings && (ratings.find(rating => rating.beanId === beanId) ?? null);
}
