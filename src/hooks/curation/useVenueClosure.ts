import { useTranslation } from 'react-i18next';
import type { Venue } from '../../../domain/venues/types';
import { useSnackbar } from '../../context/SnackbarContext';
import type { Action } from '../useAction';
import { useConfirmedAction } from '../useConfirmedAction';
import { useConfirmClosure } from './useConfirmClosure';
import { useCuratorCall } from './useCuratorCall';

export function useVenueClosure({ id: venueId, name }: Venue): Action<[]> {
  const { t } = useTranslation('curation');
  const { showSnackbar } = useSnackbar();
  const confirmClosure = useConfirmClosure();
  const sendClosure = useCuratorCall('closeVenue', ['venues', 'events']);

  return useConfirmedAction(
    () => confirmClosure(name),
    async () => {
      await sendClosure({ venueId });
      showSnackbar({ message: t('listed.closed', { name }) });
    },
  );
}
