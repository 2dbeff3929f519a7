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
    // One account that keeps failing must not block those after it.
    const errors: unknown[] = [];
    for (const deletion of deletions) {
      await purgeAccount(deletion).catch(error => errors.push(error));
    }
    if (errors.length > 0) {
      throw new AggregateError(
        errors,
        `${errors.length} of ${deletions.length} purges failed, the first with: ${errors[0]}`,
      );
    }
  },
);
