import { round } from 'es-toolkit';
import { roundWeight } from '../recipes/recipeAmounts';
import type { DialInAction, Shot } from './types';

export const TARGET_RATIO = 2;
export const RATIO_TOLERANCE = 0.3;
export const TARGET_TIME_RANGE_S = { min: 25, max: 32 };

/** Removes floating-point error, so that a deviation of exactly 0.3 is within the tolerance. */
const DEVIATION_DECIMAL_COUNT = 9;

const ACTIONS_BY_REASON = {
  ratioLow: 'increaseYield',
  ratioHigh: 'decreaseYield',
  fast: 'grindFiner',
  slow: 'grindCoarser',
  bitterButFast: 'grindFiner',
  sourButSlow: 'grindCoarser',
  sour: 'grindFiner',
  bitter: 'grindCoarser',
  balanced: 'noChange',
} satisfies Record<string, DialInAction>;

type DialInReason = keyof typeof ACTIONS_BY_REASON;

interface DialInSuggestion {
  action: DialInAction;
  reason: DialInReason;
  /** The yield to aim for in the next shot. */
  targetYieldG: number;
}

export function isRatioOnTarget({ doseG, yieldG }: Shot): boolean {
  const deviation = round(
    yieldG / doseG - TARGET_RATIO,
    DEVIATION_DECIMAL_COUNT,
  );
  return Math.abs(deviation) <= RATIO_TOLERANCE;
}

export function isTimeOnTarget({ timeS }: Shot): boolean {
  return timeS >= TARGET_TIME_RANGE_S.min && timeS <= TARGET_TIME_RANGE_S.max;
}

function diagnoseShot(shot: Shot): DialInReason {
  const { doseG, yieldG, timeS, taste } = shot;
  if (!isRatioOnTarget(shot)) {
    return yieldG / doseG < TARGET_RATIO ? 'ratioLow' : 'ratioHigh';
  }
  if (isTimeOnTarget(shot)) {
    return taste;
  }
  if (timeS < TARGET_TIME_RANGE_S.min) {
    return taste === 'bitter' ? 'bitterButFast' : 'fast';
  }
  return taste === 'sour' ? 'sourButSlow' : 'slow';
}

/** Suggests one change: the ratio takes precedence over the time, and the time over the taste. */
export function suggestDialIn(shot: Shot): DialInSuggestion {
  const reason = diagnoseShot(shot);
  return {
    action: ACTIONS_BY_REASON[reason],
    reason,
    targetYieldG: isRatioOnTarget(shot)
      ? shot.yieldG
      : roundWeight(shot.doseG * TARGET_RATIO),
  };
}
