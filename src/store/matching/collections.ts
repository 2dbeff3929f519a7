import type {
  BeanRating,
  TasteAnswers,
  WantedBean,
} from '../../../domain/matching/types';
import type { SyncedCollection, SyncedDocument } from '../sync/partitions';

export const TASTE_PROFILES: SyncedCollection<TasteAnswers & SyncedDocument> = {
  name: 'tasteProfiles',
  isPrivate: true,
};
export const BEAN_RATINGS: SyncedCollection<BeanRating> = {
  name: 'beanRatings',
  isPrivate: true,
};
export const WANTED_BEANS: SyncedCollection<WantedBean> = {
  name: 'wanted',
  isPrivate: true,
};
