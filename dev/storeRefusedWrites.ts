import { millisecondsInHour } from 'date-fns/constants';
import type { KeyValueStorage } from '../src/services/keyValueStorage';
import type { WriteSummary } from '../src/store/writeQueue/writeQueueSlice';
import { storeQueuedWrite } from '../src/store/writeQueue/writeStorage';

/** Makes the app start as if the server had refused one write per summary, an hour apart and oldest first. */
export async function storeRefusedWrites(
  storage: KeyValueStorage,
  userId: string,
  summaries: WriteSummary[],
): Promise<void> {
  for (const [index, summary] of summaries.entries()) {
    await storeQueuedWrite(storage, {
      writeId: `refused-${index}`,
      userId,
      collection: 'users',
      documentId: userId,
      operation: 'update',
      fields: {},
      serverTimeFields: [],
      sequence: index + 1,
      summary,
      status: 'refused',
      settledAt: Date.now() - (summaries.length - index) * millisecondsInHour,
    });
  }
}
