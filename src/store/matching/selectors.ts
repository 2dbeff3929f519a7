import { createSelector } from '@reduxjs/toolkit';
import { isFlavorNote } from '../../../domain/beans/flavorNotes';
import { toScorableBean } from '../../../domain/beans/toScorableBean';
import type { AnyBean } from '../../../domain/beans/types';
import { buildTasteProfile } from '../../../domain/matching/buildTasteProfile';
import { rankBeans } from '../../../domain/matching/rankBeans';
import type { TasteAnswers } from '../../../domain/matching/types';
import { selectBeans } from '../beans/beanCatalog';
import { selectSyncedDocuments } from '../sync/selectSyncedDocuments';
import type { RootState } from '../types';
import { BEAN_RATINGS, TASTE_PROFILES } from './collections';

export const selectTasteAnswers = createSelector(
  (state: RootState) => selectSyncedDocuments(state, TASTE_PROFILES),
  ([document]): TasteAnswers | null =>
    document
      ? {
          ...document,
          excludedNotes: document.excludedNotes.filter(isFlavorNote),
          favoriteNotes: document.favoriteNotes.filter(isFlavorNote),
        }
      : null,
);

/** Selects the user's ratings of beans that still exist. The order is by bean name, so an edit moves no row. */
export const selectRatingsWithBeans = createSelector(
  (state: RootState) => selectSyncedDocuments(state, BEAN_RATINGS),
  selectBeans,
  (ratings, beans) => {
    const ratingsByBeanId = new Map(
      ratings.map(rating => [rating.beanId, rating]),
    );
    return beans.flatMap(bean => {
      const rating = ratingsByBeanId.get(bean.id);
      return rating ? { ...rating, bean } : [];
    });
  },
);

export type RatingWithBean = ReturnType<typeof selectRatingsWithBeans>[number];

export const selectScorableRatings = createSelector(
  selectRatingsWithBeans,
  ratings =>
    ratings.flatMap(rating => {
      const bean = toScorableBean(rating.bean);
      return bean ? { bean, score: rating.score } : [];
    }),
);

export const selectTasteProfile = createSelector(
  selectTasteAnswers,
  selectScorableRatings,
  (answers, ratings) => answers && buildTasteProfile(answers, ratings),
);

const selectScorableBeans = createSelector(selectBeans, beans =>
  beans.flatMap(bean => toScorableBean(bean) ?? []),
);

/** The one ranking that every screen reads. Empty without a profile. */
export const selectRanking = createSelector(
  selectScorableBeans,
  selectTasteProfile,
  (beans, profile) => (profile ? rankBeans(beans, profile) : []),
);

/** A bean that the ranking omits for an excluded note scores 0. */
export const selectScoresByBeanId = createSelector(
  selectScorableBeans,
  selectRanking,
  (beans, ranking): ReadonlyMap<string, number> => {
    const scores = new Map(beans.map(bean => [bean.id, 0]));
    for (const { bean, score } of ranking) {
      scores.set(bean.id, score);
    }
    return scores;
  },
);

/** Selects the ranked beans, followed by personal beans that have no score. Omits excluded beans. */
export const selectBeansByScore = createSelector(
  [selectBeans, selectRanking, selectScoresByBeanId, selectTasteAnswers],
  (beans, ranking, scores, answers): AnyBean[] => [
    ...ranking.map(({ bean }) => bean),
    ...beans.filter(
      bean =>
        !scores.has(bean.id) &&
        !bean.notes.some(note => answers?.excludedNotes.includes(note)),
    ),
  ],
);
