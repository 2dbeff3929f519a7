import { getUserBeanDocumentId } from '../../../domain/matching/types';
import { AppError } from '../../utils/errors';
import { useUserId } from '../auth/useUserId';
import { useEnqueueWrite } from '../data/useEnqueueWrite';
import { useLatestCallback } from '../useLatestCallback';

interface UserBeanWrite {
  beanId: string;
  /** Null deletes the document. */
  fields: object | null;
  /** Names the write if the server refuses it. */
  title: string;
}

/** Returns a function that queues a write to the user's document about a bean in `collection`. */
export function useWriteUserBeanDocument(collection: string) {
  const userId = useUserId();
  const enqueueWrite = useEnqueueWrite();

  return useLatestCallback(async ({ beanId, fields, title }: UserBeanWrite) => {
    if (!userId) {
      throw new AppError('signInRequired');
    }
    const target = {
      collection,
      documentId: getUserBeanDocumentId(userId, beanId),
      summary: { title },
    };
    await enqueueWrite(
      fields
        ? {
            ...target,
            operation: 'set',
            fields: { ...fields, userId, beanId, createdAt: Date.now() },
            serverTimeFields: ['createdAt'],
          }
        : { ...target, operation: 'tombstone', fields: { userId } },
    );
  });
}
