import { completeBeanTraits } from '../beans/estimateTasteAttributes';
import type { FlavorNote } from '../beans/flavorNotes';
import type { StatedTraits } from '../beans/types';
import { computeFormulaScore, MAX_SCORE } from './formulaScore';
import { createLearnedPointsCalculator } from './learnedPoints';
import type { TasteProfile } from './types';

interface RankedBean<T extends StatedTraits> {
  bean: T;
  /** The displayed score, an integer from 0 to 100. */
  score: number;
}

type TieBreakField = 'favoriteNotes' | 'wellRatedNotes';
type RankingProfile = Omit<TasteProfile, TieBreakField> &
  Partial<Pick<TasteProfile, TieBreakField>>;

interface Candidate<T> {
  bean: T;
  /** Formula plus learned points, before scaling and flooring. */
  value: number;
  sharedNoteCount: number;
}

function evaluateBeans<T extends StatedTraits>(
  beans: readonly T[],
  profile: RankingProfile,
): Candidate<T>[] {
  const { favoriteNotes = [], wellRatedNotes = [] } = profile;
  const likedNotes = new Set([...favoriteNotes, ...wellRatedNotes]);
  const excludedNotes = new Set(profile.excludedNotes);
  const computeLearnedPoints = createLearnedPointsCalculator(
    profile.learnedWeights,
  );
  const isLiked = (note: FlavorNote) => likedNotes.has(note);
  const isExcluded = (note: FlavorNote) => excludedNotes.has(note);

  return beans
    .filter(bean => !bean.notes.some(isExcluded))
    .map(bean => {
      const traits = completeBeanTraits(bean);
      return {
        bean,
        value:
          computeFormulaScore(traits, profile) + computeLearnedPoints(traits),
        sharedNoteCount: bean.notes.filter(isLiked).length,
      };
    });
}

/**
 * Ranks `beans` best first, without those that have an excluded note.
 *
 * When the best value exceeds 100, every score is scaled so that it is 100.
 * Pass the whole catalog and filter the result: the scores of a subset differ.
 */
export function rankBeans<T extends StatedTraits>(
  beans: readonly T[],
  profile: RankingProfile,
): RankedBean<T>[] {
  const candidates = evaluateBeans(beans, profile).sort(
    (first, second) =>
      second.value - first.value ||
      second.sharedNoteCount - first.sharedNoteCount,
  );
  const scale = MAX_SCORE / Math.max(candidates[0]?.value ?? 0, MAX_SCORE);

  return candidates.map(({ bean, value }) => ({
    bean,
    score: value > 0 ? Math.round(value * scale) : 0,
  }));
}
