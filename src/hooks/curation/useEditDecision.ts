import { useTranslation } from 'react-i18next';
import type { Venue, VenueEdit } from '../../../domain/venues/types';
import { useSnackbar } from '../../context/SnackbarContext';
import { useAction } from '../useAction';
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

  const acceptAction = useAction(async () => {
    if (field !== 'isClosed' || (await confirmClosure(venue.name))) {
      await sendDecision({ editId, rejectionReason: null });
      showSnackbar({ message: t('edits.accepted') });
    }
  });

  return {
    acceptAction,
    async rejectEdit(rejectionReason: string) {
      await sendDecision({ editId, rejectionReason });
      showSnackbar({ message: t('rejected') });
    },
  };
}
