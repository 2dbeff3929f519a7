import { useTranslation } from 'react-i18next';
import type { OwnerClaim } from '../../../domain/business/claims';
import { useSnackbar } from '../../context/SnackbarContext';
import { useAction } from '../useAction';
import { useCuratorCall } from './useCuratorCall';

export function useClaimDecision({
  id: claimId,
  claimantName: name,
}: OwnerClaim) {
  const { t } = useTranslation('curation');
  const { showSnackbar } = useSnackbar();
  const sendDecision = useCuratorCall('decideClaim', ['venues']);
  const sendRevocation = useCuratorCall('revokeClaim', ['venues']);

  const approveAction = useAction(async () => {
    await sendDecision({ claimId, rejectionReason: null });
    showSnackbar({ message: t('claims.approved', { name }) });
  });

  return {
    approveAction,
    async rejectClaim(rejectionReason: string) {
      await sendDecision({ claimId, rejectionReason });
      showSnackbar({ message: t('rejected') });
    },
    async revokeClaim(reason: string) {
      await sendRevocation({ claimId, reason });
      showSnackbar({ message: t('claims.revoked', { name }) });
    },
  };
}
