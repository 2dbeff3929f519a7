import { uniq } from 'es-toolkit';
import {
  computeLearnedWeights,
  NEUTRAL_RATING,
  type RatedBean,
} from './computeLearnedWeights';
import type { TasteAnswers, TasteProfile } from './types';

export function buildTasteProfile(
  answers: TasteAnswers,
  ratings: readonly RatedBean[],
): TasteProfile {
  return {
    ...answers,
    learnedWeights: computeLearnedWeights(ratings),
    wellRatedNotes: uniq(
      ratings
        .filter(({ score }) => score > NEUTRAL_RATING)
        .flatMap(({ bean }) => bean.notes),
    ),
  };
}
