import { omit } from 'es-toolkit';
import { useTranslation } from 'react-i18next';
import type { DialInAttempt } from '../../../domain/dialIn/types';
import type { Overlaid } from '../../store/writeQueue/overlay';
import { useEnqueueWrite } from '../data/useEnqueueWrite';
import { useAction } from '../useAction';
import { useOfferUndo } from '../useOfferUndo';
import { useShotLabels } from './useShotLabels';

export function useAttemptWrites() {
  const { t } = useTranslation('dialIn');
  const offerUndo = useOfferUndo();
  const { formatAmounts } = useShotLabels();
  const enqueueWrite = useEnqueueWrite();

  function buildWriteTarget(attempt: DialInAttempt) {
    return {
      collection: 'dialIns',
      documentId: attempt.id,
      summary: { title: t('title'), text: formatAmounts(attempt) },
    };
  }

  function saveAttempt(
    attempt: Overlaid<DialInAttempt> & { shotNumber?: number },
  ): Promise<void> {
    return enqueueWrite({
      ...buildWriteTarget(attempt),
      operation: 'set',
      fields: omit(attempt, ['isPending', 'shotNumber']),
    });
  }

  const restoreAction = useAction(saveAttempt);
  const deleteAction = useAction(async (attempt: DialInAttempt) => {
    await enqueueWrite({ ...buildWriteTarget(attempt), operation: 'delete' });
    offerUndo(t('deleted'), () => restoreAction.run(attempt));
  });

  return { saveAttempt, deleteAttempt: deleteAction.run };
}
