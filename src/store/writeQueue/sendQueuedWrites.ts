import { dropRight } from 'es-toolkit';
import { sendWrite } from '../../api/writes';
import { getErrorReason, UNKNOWN_REASON } from '../../utils/errors';
import { collectionsChanged } from '../actions';
import { selectUserId } from '../auth/sessionSlice';
import { retryUntilConnected } from '../retryUntilConnected';
import type { ListenerApi } from '../types';
import {
  selectAllWrites,
  selectPendingWrites,
  writeQueued,
  writeRefused,
  writeSettled,
  type QueuedWrite,
} from './writeQueueSlice';
import { removeQueuedWrites, storeQueuedWrite } from './writeStorage';

const MAX_COMMITTED_WRITE_COUNT = 100;

async function settleWrite(
  write: QueuedWrite,
  status: 'committed' | 'refused',
  api: ListenerApi,
): Promise<void> {
  const { storage, crashReporter, getMonotonicTime } = api.extra;
  const settledWrite = { ...write, status, settledAt: getMonotonicTime() };
  // If this fails, the write is sent again after a restart, which its writeId makes harmless.
  await storeQueuedWrite(storage, settledWrite).catch(
    crashReporter.reportError,
  );
  // `writeRefused` shows the write's text, so it must not follow the author's sign-out.
  const isAuthorSignedIn = selectUserId(api.getState()) === write.userId;
  api.dispatch(
    status === 'refused' && isAuthorSignedIn
      ? writeRefused(settledWrite)
      : writeSettled(settledWrite),
  );
  api.dispatch(collectionsChanged([write.collection]));

  const committedWrites = selectAllWrites(api.getState()).filter(
    candidate => candidate.status === 'committed',
  );
  await api
    .dispatch(
      removeQueuedWrites(dropRight(committedWrites, MAX_COMMITTED_WRITE_COUNT)),
    )
    .catch(crashReporter.reportError);
}

/** Sends the signed-in user's writes in order, one at a time, until that user's session ends. */
export async function sendQueuedWrites(api: ListenerApi): Promise<void> {
  while (!api.signal.aborted) {
    const [write] = selectPendingWrites(api.getState());
    if (!write) {
      await api.take(writeQueued.match);
      continue;
    }
    try {
      await retryUntilConnected(api, () =>
        sendWrite(api.extra.firebase, write),
      );
      await settleWrite(write, 'committed', api);
    } catch (error) {
      const reason = getErrorReason(error);
      if (api.signal.aborted || reason === 'signInRequired') {
        return;
      }
      if (reason === UNKNOWN_REASON) {
        api.extra.crashReporter.reportError(error);
      }
      await settleWrite(write, 'refused', api);
    }
  }
}
