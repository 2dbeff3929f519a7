import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import type { UserPreferences } from '../../../domain/auth/types';
import { AppError } from '../../utils/errors';
import { useEnqueueWrite } from '../data/useEnqueueWrite';
import { useUserId } from './useUserId';

/** Returns a function that queues changes to the signed-in user's `users` document. */
export function useUpdatePreferences(): (
  changes: Partial<UserPreferences>,
) => Promise<void> {
  const { t } = useTranslation('settings');
  const userId = useUserId();
  const enqueueWrite = useEnqueueWrite();

  return useCallback(
    async changes => {
      if (!userId) {
        throw new AppError('signInRequired');
      }
      await enqueueWrite({
        collection: 'users',
        documentId: userId,
        operation: 'update',
        fields: changes,
        summary: { title: t('title') },
      });
    },
    [enqueueWrite, t, userId],
  );
}
