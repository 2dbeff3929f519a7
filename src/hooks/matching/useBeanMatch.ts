import { useMemo } from 'react';
import {
  toScorableBean,
  type ScorableBean,
} from '../../../domain/beans/toScorableBean';
import type { AnyBean } from '../../../domain/beans/types';
import { listWellRatedNotes } from '../../../domain/matching/buildTasteProfile';
import {
  explainMatch,
  type MatchExplanation,
} from '../../../domain/matching/explainMatch';
import type { TasteProfile } from '../../../domain/matching/types';
import { useAppSelector } from '../../store/hooks';
import {
  selectScorableRatings,
  selectScoresByBeanId,
  selectTasteProfile,
} from '../../store/matching/selectors';

export interface BeanMatch {
  bean: ScorableBean;
  profile: TasteProfile;
  score: number;
  explanation: MatchExplanation;
}

/**
 * Explains one rendered bean; null without a bean, a profile or a score.
 * It only reads the store, so the screen must call `useTasteProfile`.
 */
export function useBeanMatch(anyBean: AnyBean | null): BeanMatch | null {
  const profile = useAppSelector(selectTasteProfile);
  const ratings = useAppSelector(selectScorableRatings);
  const score = useAppSelector(state =>
    anyBean ? selectScoresByBeanId(state).get(anyBean.id) : undefined,
  );

  return useMemo(() => {
    const bean = anyBean && toScorableBean(anyBean);
    if (!bean || !profile || score === undefined) {
      return null;
    }
    // A well-rated bean does not share notes with itself.
    const wellRatedNotes = listWellRatedNotes(
      ratings.filter(rating => rating.bean.id !== bean.id),
    );
    return {
      bean,
      profile,
      score,
      explanation: explainMatch(bean, score, { ...profile, wellRatedNotes }),
    };
  }, [anyBean, profile, ratings, score]);
}
