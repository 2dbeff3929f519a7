import { clamp } from 'es-toolkit';
import { completeBeanTraits } from '../beans/estimateTasteAttributes';
import type { StatedTraits } from '../beans/types';
import { getBeanAttributes } from './beanAttributes';
import type { BeanAttribute, LearnedWeights } from './types';

export const NEUTRAL_RATING = 3;

/** One rating moves a weight by 0.1. Integer steps keep the sum exact. */
const STEPS_PER_UNIT_WEIGHT = 10;

export interface RatedBean {
  bean: StatedTraits;
  score: number;
}

/**
 * Returns the non-zero weights that `ratings` imply. Totals are clamped once,
 * after summing, so the order of `ratings` does not matter.
 */
export function computeLearnedWeights(
  ratings: readonly RatedBean[],
): LearnedWeights {
  const stepCounts = new Map<BeanAttribute, number>();
  for (const { bean, score } of ratings) {
    const step = Math.sign(score - NEUTRAL_RATING);
    for (const attribute of getBeanAttributes(completeBeanTraits(bean))) {
      stepCounts.set(attribute, (stepCounts.get(attribute) ?? 0) + step);
    }
  }

  const weights: LearnedWeights = {};
  for (const [attribute, stepCount] of stepCounts) {
    if (stepCount !== 0) {
      weights[attribute] = clamp(stepCount / STEPS_PER_UNIT_WEIGHT, -1, 1);
    }
  }
  return weights;
}
