import { orderBy } from 'es-toolkit';
import { getFlavorFamilies, type FlavorFamily } from '../beans/flavorNotes';
import type { BeanTraits } from '../beans/types';
import { BEAN_ATTRIBUTES, getBeanAttributes } from './beanAttributes';
import type { BeanAttribute, LearnedWeights } from './types';

const SUMMARY_ATTRIBUTE_COUNT = 3;

export interface WeightedAttribute {
  attribute: BeanAttribute;
  weight: number;
}

/** Returns the attributes with the highest and the lowest weights, strongest first. */
export function summarizeLearnedWeights(weights: LearnedWeights) {
  const strongestFirst: WeightedAttribute[] = orderBy(
    BEAN_ATTRIBUTES.map(attribute => ({
      attribute,
      weight: weights[attribute] ?? 0,
    })),
    [({ weight }) => Math.abs(weight)],
    ['desc'],
  );
  return {
    preferred: strongestFirst
      .filter(({ weight }) => weight > 0)
      .slice(0, SUMMARY_ATTRIBUTE_COUNT),
    disliked: strongestFirst
      .filter(({ weight }) => weight < 0)
      .slice(0, SUMMARY_ATTRIBUTE_COUNT),
  };
}

export interface RatingEffect {
  direction: 'up' | 'down' | 'none';
  /** The families whose weight changed; one at its ±1 limit does not. */
  families: FlavorFamily[];
}

/** Describes how a new, changed or removed rating of `bean` moved the weights. */
export function describeRatingEffect(
  bean: BeanTraits,
  before: LearnedWeights,
  after: LearnedWeights,
): RatingEffect {
  const getChange = (attribute: BeanAttribute) =>
    (after[attribute] ?? 0) - (before[attribute] ?? 0);
  const change = getBeanAttributes(bean)
    .map(getChange)
    .find(value => value !== 0);
  if (change === undefined) {
    return { direction: 'none', families: [] };
  }
  return {
    direction: change > 0 ? 'up' : 'down',
    families: getFlavorFamilies(bean.notes).filter(
      family => getChange(`family.${family}`) !== 0,
    ),
  };
}
