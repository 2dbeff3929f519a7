import { useTranslation } from 'react-i18next';
import type { AnyBean } from '../../../domain/beans/types';
import { useServices } from '../../context/ServicesContext';
import { useSnackbar } from '../../context/SnackbarContext';
import { useAction } from '../useAction';
import { useRateBean } from './useRateBean';

/** Adds feedback to rating writes: a haptic tick on a save, and Undo on a removal. */
export function useRatingActions() {
  const { t } = useTranslation(['matching', 'common']);
  const { haptics } = useServices();
  const { showSnackbar } = useSnackbar();
  const rateBean = useRateBean();
  const undoAction = useAction(rateBean);

  return {
    async saveRating(bean: AnyBean, score: number) {
      haptics.playFeedback('selection');
      await rateBean(bean, score);
    },
    async removeRating(bean: AnyBean, currentScore: number) {
      await rateBean(bean, null);
      showSnackbar({
        message: t('rating.removed'),
        action: {
          label: t('common:undo'),
          onPress: () => undoAction.run(bean, currentScore),
        },
      });
    },
  };
}
