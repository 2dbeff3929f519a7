import { useTranslation } from 'react-i18next';
import type { VenueCode } from '../../../domain/checkIn/qrPayload';
import { replaceVenueCode } from '../../api/business';
import { useConfirmation } from '../../context/ConfirmationContext';
import { useSnackbar } from '../../context/SnackbarContext';
import { useServerCall } from '../data/useServerCall';
import { useAction } from '../useAction';
import { useConfirmedAction } from '../useConfirmedAction';

export function useCodeReplacement(venueId: string) {
  const { t } = useTranslation('business');
  const { requestConfirmation } = useConfirmation();
  const { showSnackbar } = useSnackbar();
  const sendReplacement = useServerCall(replaceVenueCode);

  const createAction = useAction(() =>
    sendReplacement({ venueId, version: 0 }),
  );
  const replaceAction = useConfirmedAction(
    () =>
      requestConfirmation({
        title: t('code.replaceTitle'),
        message: t('code.replaceMessage'),
        confirmLabel: t('code.replace'),
        isDestructive: true,
      }),
    async ({ version }: VenueCode) => {
      await sendReplacement({ venueId, version });
      showSnackbar({ message: t('code.replaced') });
    },
  );

  return { createAction, replaceAction };
}
