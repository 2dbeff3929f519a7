import { uniq } from 'es-toolkit';
import type { FlavorNote } from '../beans/flavorNotes';
import {
  computeLearnedWeights,
  NEUTRAL_RATING,
  type RatedBean,
} from './computeLearnedWeights';
import type { TasteAnswers, TasteProfile } from './types';

export function listWellRatedNotes(
  ratings: readonly RatedBean[],
): FlavorNote[] {
  return uniq(
    ratings
      .filter(({ score }) => score > NEUTRAL_RATING)
      .flatMap(({ bean }) => bean.notes),
  );
}

export function buildTasteProfile(
  answers: TasteAnswers,
  ratings: readonly RatedBean[],
): TasteProfile {
  return {
    ...answers,
    learnedWeights: computeLearnedWeights(ratings),
    wellRatedNotes: listWellRatedNotes(ratings),
  };
}
