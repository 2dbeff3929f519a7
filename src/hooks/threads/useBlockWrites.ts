import { useTranslation } from 'react-i18next';
import { getBlockId } from '../../../domain/threads/documentIds';
import type { Block } from '../../../domain/threads/types';
import { useEnqueueWrite } from '../data/useEnqueueWrite';

type BlockFields = Omit<Block, 'id'>;

/** Queues the user's writes to `blocks`. */
export function useBlockWrites() {
  const { t } = useTranslation('threads');
  const enqueueWrite = useEnqueueWrite();
  const summary = { title: t('blocks.title') };

  return {
    createBlock: ({
      userId,
      blockedUserId,
      blockedName,
      createdAt,
    }: BlockFields) =>
      enqueueWrite({
        collection: 'blocks',
        documentId: getBlockId(userId, blockedUserId),
        operation: 'set',
        fields: { userId, blockedUserId, blockedName, createdAt },
        summary,
      }),
    deleteBlock: (blockId: string) =>
      enqueueWrite({
        collection: 'blocks',
        documentId: blockId,
        operation: 'delete',
        summary,
      }),
  };
}
