import { millisecondsInDay } from 'date-fns/constants';
import {
  DEFAULT_WANT_RADIUS_KM,
  getUserBeanDocumentId,
  type BeanRating,
  type TasteAnswers,
  type WantedBean,
} from '../../domain/matching/types';
import type { SeedContext } from './seedContext';

const USER_ID = 'regular-drinker';
const DOCUMENT_INTERVAL_MS = 6 * millisecondsInDay;

const ANSWERS: TasteAnswers = {
  acidity: 4,
  body: 2,
  sweetness: 5,
  roast: 'light',
  methods: ['v60', 'aeropress', 'espresso'],
  excludedNotes: ['smoky', 'tobacco'],
  favoriteNotes: ['jasmine', 'blackcurrant', 'rose'],
};

/** Newest first. */
const SCORE_BY_BEAN_ID = {
  'sidama-bensa': 5,
  'harrar-longberry': 4,
  'mogiana-sunrise': 2,
  'yirgacheffe-konga': 4,
  'ijen-carbonic': 2,
  'tolima-planadas': 3,
  'ngozi-natural': 5,
  'spati-blend': 1,
  'mbeya-iyenga': 2,
  'kaffa-forest': 4,
  'tarrazu-lot-7': 3,
  'embu-kathakwa': 3,
  'marcala-la-paz': 3,
  'gedeb-worka': 4,
};

const WANTED_BEAN_IDS = [
  'boquete-gesha',
  'volcan-natural-gesha',
  'kiambu-sl28',
];

export async function seedMatching({
  now,
  writeDocuments,
}: SeedContext): Promise<void> {
  const buildUserBeanFields = (beanId: string, index: number) => ({
    id: getUserBeanDocumentId(USER_ID, beanId),
    userId: USER_ID,
    beanId,
    createdAt: now - (index + 1) * DOCUMENT_INTERVAL_MS,
    updatedAt: now,
  });

  await writeDocuments('tasteProfiles', [
    { ...ANSWERS, id: USER_ID, userId: USER_ID, updatedAt: now },
  ]);
  await writeDocuments<BeanRating>(
    'beanRatings',
    Object.entries(SCORE_BY_BEAN_ID).map(([beanId, score], index) => ({
      ...buildUserBeanFields(beanId, index),
      score,
    })),
  );
  await writeDocuments<WantedBean>(
    'wanted',
    WANTED_BEAN_IDS.map((beanId, index) => ({
      ...buildUserBeanFields(beanId, index),
      radiusKm: DEFAULT_WANT_RADIUS_KM,
    })),
  );
}
