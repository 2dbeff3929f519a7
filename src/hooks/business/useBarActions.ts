import { useTranslation } from 'react-i18next';
import type { Bean } from '../../../domain/beans/types';
import type { BrewMethod } from '../../../domain/brewing/brewMethods';
import { MAX_BAR_ITEM_COUNT } from '../../../domain/venues/barItems';
import type { Venue } from '../../../domain/venues/types';
import { useSnackbar } from '../../context/SnackbarContext';
import { AppError } from '../../utils/errors';
import { useAction } from '../useAction';
import { useOfferUndo } from '../useOfferUndo';
import { useBarItems } from '../venues/useBarItems';
import { useVenueWriter } from './useVenueWriter';

export function useBarActions(venue: Venue) {
  const { t } = useTranslation('business');
  const { showSnackbar } = useSnackbar();
  const offerUndo = useOfferUndo();
  const { saveBarItem } = useVenueWriter(venue);
  const activeItems = useBarItems(venue.id).data ?? [];

  const addAction = useAction(async (bean: Bean, method: BrewMethod) => {
    if (activeItems.length >= MAX_BAR_ITEM_COUNT) {
      throw new AppError('barFull');
    }
    const isOnBar = activeItems.some(
      item => item.beanId === bean.id && item.method === method,
    );
    if (!isOnBar) {
      await saveBarItem(bean, method, true);
    }
    showSnackbar({ message: t('bar.added', { name: bean.name }) });
  });

  const undoAction = useAction((bean: Bean, method: BrewMethod) =>
    saveBarItem(bean, method, true),
  );

  const removeAction = useAction(async (bean: Bean, method: BrewMethod) => {
    await saveBarItem(bean, method, false);
    offerUndo(t('bar.removed', { name: bean.name }), () =>
      undoAction.run(bean, method),
    );
  });

  return { addAction, removeAction };
}
