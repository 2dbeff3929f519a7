import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { toScorableBean } from '../../../domain/beans/toScorableBean';
import type { AnyBean } from '../../../domain/beans/types';
import { describeRatingEffect } from '../../../domain/matching/learnedPreferences';
import type { LearnedWeights } from '../../../domain/matching/types';
import { useSnackbar } from '../../context/SnackbarContext';
import { useRequireSignIn } from '../auth/useRequireSignIn';
import { useAction } from '../useAction';
import { useBeanRating } from './useBeanRating';
import { useRatingActions } from './useRatingActions';
import { useTasteProfile } from './useTasteProfile';

/** Edits the rating of `bean` and reports how the latest edit moved the ranking. */
export function useRatingEditor(bean: AnyBean) {
  const { t } = useTranslation('matching');
  const { showSnackbar } = useSnackbar();
  const { profile, isOn } = useTasteProfile();
  const rating = useBeanRating(bean.id);
  const [previousWeights, setPreviousWeights] = useState<LearnedWeights>();
  const scorableBean = toScorableBean(bean);
  const weights = isOn && scorableBean ? profile?.learnedWeights : undefined;
  const { saveRating, removeRating } = useRatingActions();

  const saveAction = useAction(async (score: number) => {
    await saveRating(bean, score);
    setPreviousWeights(weights);
    if (!weights) {
      showSnackbar({ message: t('rating.saved') });
    }
  });

  const removeAction = useAction(async (score: number) => {
    await removeRating(bean, score);
    setPreviousWeights(undefined);
  });

  return {
    rating,
    effect:
      scorableBean && previousWeights && weights
        ? describeRatingEffect(scorableBean, previousWeights, weights)
        : null,
    saveRating: useRequireSignIn((_user, score: number) =>
      saveAction.run(score),
    ),
    removeRating: removeAction.run,
  };
}
