import { useTranslation } from 'react-i18next';
import { useConfirmation } from '../../context/ConfirmationContext';
import { useServices } from '../../context/ServicesContext';
import { useAppDispatch } from '../../store/hooks';
import type { QueuedWrite } from '../../store/writeQueue/writeQueueSlice';
import { removeQueuedWrites } from '../../store/writeQueue/writeStorage';
import { useAction } from '../useAction';

export function useRefusedWriteActions(write: QueuedWrite) {
  const { t } = useTranslation(['app', 'common']);
  const { share } = useServices();
  const { requestConfirmation } = useConfirmation();
  const dispatch = useAppDispatch();

  function confirmTextLoss(): Promise<boolean> {
    return requestConfirmation({
      title: t('refusedWrites.removeTitle'),
      message: t('refusedWrites.removeMessage'),
      confirmLabel: t('common:remove'),
      isDestructive: true,
    });
  }

  const removal = useAction(async () => {
    if (!write.summary.text || (await confirmTextLoss())) {
      await dispatch(removeQueuedWrites([write]));
    }
  });
  const sharing = useAction((message: string) => share.shareText({ message }));

  return { removeWrite: removal.run, shareText: sharing.run };
}
