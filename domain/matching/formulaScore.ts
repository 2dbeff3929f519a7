import type { BeanTraits } from '../beans/types';

export const MAX_SCORE = 100;
export const AXIS_STEP_PENALTY = 10;
export const ROAST_PENALTY = 15;

type FormulaInput = Omit<BeanTraits, 'process' | 'notes'>;

/** Returns the score from the questionnaire alone, from -35 to 100. */
export function computeFormulaScore(
  bean: FormulaInput,
  answers: FormulaInput,
): number {
  const axisDistance =
    Math.abs(bean.acidity - answers.acidity) +
    Math.abs(bean.body - answers.body) +
    Math.abs(bean.sweetness - answers.sweetness);
  const roastPenalty = bean.roast === answers.roast ? 0 : ROAST_PENALTY;
  return MAX_SCORE - AXIS_STEP_PENALTY * axisDistance - roastPenalty;
}
