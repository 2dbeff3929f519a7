import { useTranslation } from 'react-i18next';
import type { Block } from '../../../domain/threads/types';
import { useSnackbar } from '../../context/SnackbarContext';
import { useEnqueueWrite } from '../data/useEnqueueWrite';
import { useAction } from '../useAction';

export function useUnblockUser(): (block: Block) => void {
  const { t } = useTranslation('threads');
  const { showSnackbar } = useSnackbar();
  const enqueueWrite = useEnqueueWrite();

  return useAction(async (block: Block) => {
    await enqueueWrite({
      collection: 'blocks',
      documentId: block.id,
      operation: 'delete',
      summary: { title: t('blocks.title') },
    });
    showSnackbar({
      message: t('blocks.unblocked', { name: block.blockedName }),
    });
  }).run;
}
