import { onSchedule } from 'firebase-functions/scheduler';
import { firestore } from '../shared/admin';
import { listDocuments } from '../shared/documents';
import { purgeAccount, type AccountDeletion } from './purgeAccount';

/**
 * Finishes interrupted deletions, which sort first, and repeats completed ones until their record
 * expires, to remove whatever a trigger wrote while the first purge was running.
 */
export const finishAccountDeletions = onSchedule(
  { schedule: 'every 24 hours', timeoutSeconds: 540, retryCount: 3 },
  async () => {
    const deletions = await listDocuments<AccountDeletion>(
      firestore.collection('accountDeletions').orderBy('expiresAt'),
    );
    for (const deletion of deletions) {
      await purgeAccount(deletion);
    }
  },
);
