import { sortBy } from 'es-toolkit';
import type { FlavorNote } from '../beans/flavorNotes';
import type { BeanTraits } from '../beans/types';
import {
  AXIS_STEP_PENALTY,
  computeFormulaScore,
  ROAST_PENALTY,
} from './formulaScore';
import type { TasteProfile } from './types';

/** In order of precedence among equally close attributes. */
const COMPARED_ATTRIBUTES = ['acidity', 'sweetness', 'body', 'roast'] as const;
const NAMED_ATTRIBUTE_COUNT = 2;

const VERDICT_THRESHOLDS = [
  { verdict: 'excellent', minScore: 85 },
  { verdict: 'good', minScore: 70 },
  { verdict: 'fair', minScore: 50 },
] as const;

type ComparedAttribute = (typeof COMPARED_ATTRIBUTES)[number];
export type MatchVerdict =
  (typeof VERDICT_THRESHOLDS)[number]['verdict'] | 'poor';

/**
 * How the closest attributes may be described. `partial` means that they are
 * the exception: only one is close, or the bean scores poorly despite them.
 */
type AttributeFit = 'exact' | 'close' | 'partial' | 'none';

export interface MatchExplanation {
  verdict: MatchVerdict;
  /** At most two attributes, each within one step of the answers. */
  closestAttributes: ComparedAttribute[];
  fit: AttributeFit;
  /** The bean's notes that are favorites or occur in well-rated beans. */
  sharedNotes: FlavorNote[];
  sharedNoteSource: 'ratings' | 'favorites';
  formulaScore: number;
  /** The displayed score minus `formulaScore`. */
  ratingsShare: number;
}

export function getMatchVerdict(score: number): MatchVerdict {
  return (
    VERDICT_THRESHOLDS.find(({ minScore }) => score >= minScore)?.verdict ??
    'poor'
  );
}

function computePenalty(
  attribute: ComparedAttribute,
  bean: BeanTraits,
  profile: TasteProfile,
): number {
  if (attribute === 'roast') {
    return bean.roast === profile.roast ? 0 : ROAST_PENALTY;
  }
  return AXIS_STEP_PENALTY * Math.abs(bean[attribute] - profile[attribute]);
}

function classifyFit(penalties: number[], verdict: MatchVerdict): AttributeFit {
  if (penalties.length === 0) {
    return 'none';
  }
  if (penalties.length < NAMED_ATTRIBUTE_COUNT || verdict === 'poor') {
    return 'partial';
  }
  return penalties.every(penalty => penalty === 0) ? 'exact' : 'close';
}

/** Explains the displayed `score` that `rankBeans` gave to `bean`. */
export function explainMatch(
  bean: BeanTraits,
  score: number,
  profile: TasteProfile,
): MatchExplanation {
  const verdict = getMatchVerdict(score);
  const closeAttributes = COMPARED_ATTRIBUTES.map(attribute => ({
    attribute,
    penalty: computePenalty(attribute, bean, profile),
  })).filter(({ penalty }) => penalty <= AXIS_STEP_PENALTY);
  const closest = sortBy(closeAttributes, ['penalty']).slice(
    0,
    NAMED_ATTRIBUTE_COUNT,
  );
  const isWellRated = (note: FlavorNote) =>
    profile.wellRatedNotes.includes(note);
  const sharedNotes = bean.notes.filter(
    note => isWellRated(note) || profile.favoriteNotes.includes(note),
  );
  const formulaScore = Math.max(computeFormulaScore(bean, profile), 0);

  return {
    verdict,
    closestAttributes: closest.map(({ attribute }) => attribute),
    fit: classifyFit(
      closest.map(({ penalty }) => penalty),
      verdict,
    ),
    sharedNotes,
    sharedNoteSource: sharedNotes.every(isWellRated) ? 'ratings' : 'favorites',
    formulaScore,
    ratingsShare: score - formulaScore,
  };
}
