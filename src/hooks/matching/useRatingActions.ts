import { useTranslation } from 'react-i18next';
import type { AnyBean } from '../../../domain/beans/types';
import { useServices } from '../../context/ServicesContext';
import { useAction } from '../useAction';
import { useOfferUndo } from '../useOfferUndo';
import { useRateBean } from './useRateBean';

/** Adds feedback to rating writes: a haptic tick on a save, and Undo on a removal. */
export function useRatingActions() {
  const { t } = useTranslation('matching');
  const { haptics } = useServices();
  const offerUndo = useOfferUndo();
  const rateBean = useRateBean();
  const undoAction = useAction(rateBean);

  return {
    async saveRating(bean: AnyBean, score: number) {
      haptics.playFeedback('selection');
      await rateBean(bean, score);
    },
    async removeRating(bean: AnyBean, currentScore: number) {
      await rateBean(bean, null);
      offerUndo(t('rating.removed'), () => undoAction.run(bean, currentScore));
    },
  };
}
