import type { FlavorFamily, FlavorNote } from '../beans/flavorNotes';
import type {
  BeanProcess,
  RoastLevel,
  SensoryAxis,
  TasteAttributes,
} from '../beans/types';
import type { BrewMethod } from '../brewing/brewMethods';

export const INTENSITY_BANDS = ['low', 'medium', 'high'] as const;
export type IntensityBand = (typeof INTENSITY_BANDS)[number];

/** A property of a bean that ratings assign a weight to. */
export type BeanAttribute =
  | `${SensoryAxis}.${IntensityBand}`
  | `roast.${RoastLevel}`
  | `process.${BeanProcess}`
  | `family.${FlavorFamily}`;

/** Weights within ±1. An absent attribute has weight 0. */
export type LearnedWeights = Partial<Record<BeanAttribute, number>>;

/** The answers to the questionnaire, stored in `tasteProfiles/{userId}`. */
export interface TasteAnswers extends TasteAttributes {
  roast: RoastLevel;
  methods: BrewMethod[];
  /** An excluded family is stored as all of its notes. */
  excludedNotes: FlavorNote[];
  favoriteNotes: FlavorNote[];
}

/** The answers, with the values that derive from the user's current ratings. */
export interface TasteProfile extends TasteAnswers {
  learnedWeights: LearnedWeights;
  /** The notes of beans rated 4 or 5. */
  wellRatedNotes: FlavorNote[];
}

/** `beanRatings/{userId}_{beanId}` */
export interface BeanRating {
  id: string;
  userId: string;
  beanId: string;
  /** An integer from 1 to 5. */
  score: number;
  /** The time of the latest change of `score`. */
  createdAt: number;
}

export const WANT_RADII_KM = [2, 5, 10, 25, 50] as const;
export const DEFAULT_WANT_RADIUS_KM = 10;

/** `wanted/{userId}_{beanId}` */
export interface WantedBean {
  id: string;
  userId: string;
  beanId: string;
  radiusKm: number;
  createdAt: number;
}

/** Returns the id of a user's document in `beanRatings` or `wanted`. */
export function getUserBeanDocumentId(userId: string, beanId: string): string {
  return `${userId}_${beanId}`;
}
