import type {
  BeanRating,
  TasteAnswers,
  WantedBean,
} from '../../../domain/matching/types';
import type { SyncedCollection, SyncedDocument } from '../sync/partitions';

function definePrivateCollection<Document extends SyncedDocument>(
  name: string,
): SyncedCollection<Document> {
  return { name, isPrivate: true, getGroupName: () => 'all' };
}

export const TASTE_PROFILES = definePrivateCollection<
  TasteAnswers & SyncedDocument
>('tasteProfiles');
export const BEAN_RATINGS = definePrivateCollection<BeanRating>('beanRatings');
export const WANTED_BEANS = definePrivateCollection<WantedBean>('wanted');
