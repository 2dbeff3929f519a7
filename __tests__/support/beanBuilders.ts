import { randomUUID } from 'node:crypto';
import type { Bean, PersonalBean } from '../../domain/beans/types';
import type { TasteAnswers, TasteProfile } from '../../domain/matching/types';

/** The defaults score 100 against the defaults of `buildTasteAnswers`. */
export function buildBean(overrides: Partial<Bean> = {}): Bean {
  const id = randomUUID();
  return {
    id,
    name: `Lot ${id.slice(0, 8)}`,
    roasterId: null,
    roasterName: 'Test Roasters',
    ownerVenueId: randomUUID(),
    origin: 'ET',
    process: 'washed',
    roast: 'light',
    acidity: 3,
    body: 3,
    sweetness: 3,
    notes: [],
    glossaryTermIds: [],
    ...overrides,
  };
}

export function buildPersonalBean(
  overrides: Partial<PersonalBean> = {},
): PersonalBean {
  return {
    id: randomUUID(),
    userId: randomUUID(),
    name: 'Market bag',
    roasterName: null,
    origin: null,
    process: null,
    roast: null,
    notes: [],
    ...overrides,
  };
}

export function buildTasteAnswers(
  overrides: Partial<TasteAnswers> = {},
): TasteAnswers {
  return {
    acidity: 3,
    body: 3,
    sweetness: 3,
    roast: 'light',
    methods: [],
    excludedNotes: [],
    favoriteNotes: [],
    ...overrides,
  };
}

export function buildProfile(
  overrides: Partial<TasteProfile> = {},
): TasteProfile {
  return {
    ...buildTasteAnswers(),
    learnedWeights: {},
    wellRatedNotes: [],
    ...overrides,
  };
}
