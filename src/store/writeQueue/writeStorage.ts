import { keyBy, sortBy } from 'es-toolkit';
import type { KeyValueStorage } from '../../services/keyValueStorage';
import {
  listKeys,
  readValues,
  removeValues,
  writeValue,
} from '../storage/jsonStorage';
import { WRITE_QUEUE_PREFIX } from '../storage/storageKeys';
import type { AppThunk } from '../types';
import { writesRemoved, type QueuedWrite } from './writeQueueSlice';

/** Each write has its own key, so storing one can never overwrite another. */
function getWriteKey(writeId: string): string {
  return WRITE_QUEUE_PREFIX + writeId;
}

export async function loadQueuedWrites(
  storage: KeyValueStorage,
): Promise<QueuedWrite[]> {
  const writesByKey = await readValues<QueuedWrite>(
    storage,
    await listKeys(storage, WRITE_QUEUE_PREFIX),
  );
  const writes = sortBy(Object.values(writesByKey), ['sequence']);
  const lastSettledWriteByUser = keyBy(
    writes.filter(write => write.status !== 'pending'),
    write => write.userId,
  );
  // A pending write before a settled one was sent, but its new status could not be stored.
  // Sending it again would overwrite the later write.
  return writes.filter(
    write =>
      write.status !== 'pending' ||
      write.sequence > (lastSettledWriteByUser[write.userId]?.sequence ?? 0),
  );
}

export function storeQueuedWrite(
  storage: KeyValueStorage,
  write: QueuedWrite,
): Promise<void> {
  return writeValue(storage, getWriteKey(write.writeId), write);
}

export function removeQueuedWrites(writes: QueuedWrite[]): AppThunk {
  return async (dispatch, _getState, { storage }) => {
    const writeIds = writes.map(write => write.writeId);
    if (writeIds.length > 0) {
      await removeValues(storage, writeIds.map(getWriteKey));
      dispatch(writesRemoved(writeIds));
    }
  };
}
