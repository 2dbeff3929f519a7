import { useTranslation } from 'react-i18next';
import type { Venue, VenueEdit } from '../../../domain/venues/types';
import { useSnackbar } from '../../context/SnackbarContext';
import { useConfirmedAction } from '../useConfirmedAction';
import { useConfirmClosure } from './useConfirmClosure';
import { useCuratorCall } from './useCuratorCall';

export function useEditDecision(
  { id: editId, field }: VenueEdit,
  venue: Venue,
) {
  const { t } = useTranslation('curation');
  const { showSnackbar } = useSnackbar();
  const confirmClosure = useConfirmClosure();
  const sendDecision = useCuratorCall('decideEdit', ['venues', 'venueEdits']);

  const acceptAction = useConfirmedAction(
    async () => field !== 'isClosed' || confirmClosure(venue.name),
    async () => {
      await sendDecision({ editId, rejectionReason: null });
      showSnackbar({ message: t('edits.accepted') });
    },
  );

  return {
    acceptAction,
    async rejectEdit(rejectionReason: string) {
      await sendDecision({ editId, rejectionReason });
      showSnackbar({ message: t('rejected') });
    },
  };
}
