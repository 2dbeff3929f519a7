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

function diagnoseShot({ doseG, yieldG, timeS, taste }: Shot): DialInReason {
  const ratioDeviation = round(
    yieldG / doseG - TARGET_RATIO,
    DEVIATION_DECIMAL_COUNT,
  );
  if (Math.abs(ratioDeviation) > RATIO_TOLERANCE) {
    return ratioDeviation < 0 ? 'ratioLow' : 'ratioHigh';
  }
  if (timeS < TARGET_TIME_RANGE_S.min) {
    return taste === 'bitter' ? 'bitterButFast' : 'fast';
  }
  if (timeS > TARGET_TIME_RANGE_S.max) {
    return taste === 'sour' ? 'sourButSlow' : 'slow';
  }
  return taste;
}

/** Suggests one change: the ratio takes precedence over the time, and the time over the taste. */
export function suggestDialIn(shot: Shot): DialInSuggestion {
  const reason = diagnoseShot(shot);
  const isRatioOff = reason === 'ratioLow' || reason === 'ratioHigh';
  return {
    action: ACTIONS_BY_REASON[reason],
    reason,
    targetYieldG: isRatioOff
      ? roundWeight(shot.doseG * TARGET_RATIO)
      : shot.yieldG,
  };
}
