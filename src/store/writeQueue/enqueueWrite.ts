import { v4 as createUuid } from 'uuid';
import type { DocumentWrite } from '../../api/writes';
import { AppError } from '../../utils/errors';
import { selectUserId } from '../auth/sessionSlice';
import type { AppThunk } from '../types';
import {
  selectAllWrites,
  writeQueued,
  type QueuedWrite,
  type WriteSummary,
} from './writeQueueSlice';
import { storeQueuedWrite } from './writeStorage';

export interface WriteRequest extends Pick<
  DocumentWrite,
  'collection' | 'documentId' | 'operation'
> {
  fields?: object;
  serverTimeFields?: string[];
  summary: WriteSummary;
}

/** Resolves once the write is stored on the phone; rejects with `storageWrite` if it cannot be. */
export function enqueueWrite(request: WriteRequest): AppThunk {
  return async (dispatch, getState, { storage, runExclusive }) => {
    const userId = selectUserId(getState());
    if (!userId) {
      throw new AppError('signInRequired');
    }
    await runExclusive('enqueueWrite', async () => {
      const write: QueuedWrite = {
        ...request,
        fields: { ...request.fields },
        serverTimeFields: request.serverTimeFields ?? [],
        writeId: createUuid(),
        userId,
        sequence: (selectAllWrites(getState()).at(-1)?.sequence ?? 0) + 1,
        status: 'pending',
        settledAt: null,
      };
      await storeQueuedWrite(storage, write);
      dispatch(writeQueued(write));
    });
  };
}
