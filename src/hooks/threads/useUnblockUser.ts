import { useTranslation } from 'react-i18next';
import type { Block } from '../../../domain/threads/types';
import { useAction } from '../useAction';
import { useOfferUndo } from '../useOfferUndo';
import { useBlockWrites } from './useBlockWrites';

export function useUnblockUser(): (block: Block) => void {
  const { t } = useTranslation('threads');
  const offerUndo = useOfferUndo();
  const { createBlock, deleteBlock } = useBlockWrites();
  const undoAction = useAction(createBlock);

  return useAction(async (block: Block) => {
    await deleteBlock(block.id);
    offerUndo(t('blocks.unblocked', { name: block.blockedName }), () =>
      undoAction.run(block),
    );
  }).run;
}
