import { mapKeys } from 'es-toolkit';
import { fetchChanges } from '../../api/changes';
import {
  AppError,
  getErrorReason,
  isConnectionError,
} from '../../utils/errors';
import { selectUserId } from '../auth/sessionSlice';
import { selectIsOnline } from '../device/deviceSlice';
import {
  listKeys,
  readValue,
  readValues,
  writeValue,
  writeValues,
} from '../storage/jsonStorage';
import { getCachePrefix } from '../storage/storageKeys';
import type { AppThunk, StoreDependencies } from '../types';
import {
  computeChangedPartitions,
  type Partitions,
  type SyncedCollection,
  type SyncedDocument,
} from './partitions';
import {
  replicaChanged,
  selectReplica,
  type Replica,
  type SyncCheckpoint,
} from './syncSlice';

/** These partitions fill the first screen while the others are still being read. */
const FIRST_PARTITION_COUNT = 2;
const MIN_SYNC_INTERVAL_MS = 30000;

interface SyncRun {
  collection: SyncedCollection<SyncedDocument>;
  /** Null for a public collection. */
  userId: string | null;
  keyPrefix: string;
  dependencies: StoreDependencies;
  /** True once the user whose documents are being synced has signed out. */
  isCancelled(): boolean;
  getReplica(): Replica;
  updateReplica(changes: Partial<Replica>): void;
}

async function loadStoredReplica({
  keyPrefix,
  dependencies: { storage },
  updateReplica,
}: SyncRun): Promise<void> {
  const partitionPrefix = `${keyPrefix}partitions/`;
  async function readPartitions(
    keys: string[],
  ): Promise<Partitions<SyncedDocument>> {
    const values = await readValues<SyncedDocument[]>(storage, keys);
    // Immer would otherwise freeze each document, which takes longer than parsing it.
    Object.values(values).forEach(Object.freeze);
    return mapKeys(values, (_documents, key) =>
      key.slice(partitionPrefix.length),
    );
  }

  const checkpoint = await readValue<SyncCheckpoint>(
    storage,
    `${keyPrefix}checkpoint`,
  );
  const keys = (await listKeys(storage, partitionPrefix)).sort().reverse();
  const firstPartitions = await readPartitions(
    keys.slice(0, FIRST_PARTITION_COUNT),
  );
  if (keys.length > FIRST_PARTITION_COUNT) {
    updateReplica({ ...checkpoint, partitions: firstPartitions });
  }
  const otherPartitions = await readPartitions(
    keys.slice(FIRST_PARTITION_COUNT),
  );
  updateReplica({
    ...checkpoint,
    partitions: { ...firstPartitions, ...otherPartitions },
    isLoaded: true,
  });
}

async function pullChanges(run: SyncRun): Promise<void> {
  const {
    collection,
    userId,
    keyPrefix,
    dependencies: { firebase, storage, runExclusive, getMonotonicTime },
  } = run;
  const startedAt = getMonotonicTime();
  let hasMore = true;
  while (hasMore && !run.isCancelled()) {
    const { partitions, cursor, readAt } = run.getReplica();
    const page = await fetchChanges<SyncedDocument>(firebase, {
      collectionName: collection.name,
      userId,
      cursor,
    });
    // A sign-out during the fetch cleared the partitions that precede `page.cursor`.
    if (!run.getReplica().isLoaded) {
      return;
    }
    hasMore = page.hasMore;
    const changedPartitions = computeChangedPartitions(
      collection,
      partitions,
      page,
    );
    const checkpoint = {
      cursor: page.cursor,
      readAt: hasMore ? readAt : startedAt,
    };
    // Sign-out clears the account's cache under the same lock.
    await runExclusive(getCachePrefix(userId), async () => {
      if (run.isCancelled()) {
        return;
      }
      await writeValues(
        storage,
        mapKeys(
          changedPartitions,
          (_documents, name) => `${keyPrefix}partitions/${name}`,
        ),
      );
      // Stored last, so an interrupted sync repeats the page instead of skipping it.
      await writeValue(storage, `${keyPrefix}checkpoint`, checkpoint);
    });
    run.updateReplica({
      ...checkpoint,
      partitions:
        page.changedIds.length > 0
          ? { ...partitions, ...changedPartitions }
          : partitions,
    });
  }
}

/** Loads the stored copy of `collection`, then applies the server's changes. A failure sets `errorReason`. */
export function syncCollection<Document extends SyncedDocument>(
  collection: SyncedCollection<Document>,
): AppThunk {
  return async (dispatch, getState, dependencies) => {
    const { name, isPrivate } = collection;
    const userId = isPrivate ? selectUserId(getState()) : null;
    if (isPrivate && !userId) {
      return;
    }
    const run: SyncRun = {
      collection,
      userId,
      keyPrefix: `${getCachePrefix(userId)}sync/${name}/`,
      dependencies,
      isCancelled: () => isPrivate && selectUserId(getState()) !== userId,
      getReplica: () => selectReplica(getState(), name),
      updateReplica(changes) {
        if (!run.isCancelled()) {
          dispatch(replicaChanged({ name, changes }));
        }
      },
    };

    run.updateReplica({ isPrivate, requestedAt: Date.now() });
    await dependencies.runExclusive(run.keyPrefix, async () => {
      try {
        run.updateReplica({ errorReason: null });
        if (!run.getReplica().isLoaded) {
          await loadStoredReplica(run);
        }
        if (!selectIsOnline(getState())) {
          throw new AppError('offline');
        }
        await pullChanges(run);
      } catch (error) {
        if (!isConnectionError(error) && !run.isCancelled()) {
          dependencies.crashReporter.reportError(error);
        }
        run.updateReplica({ errorReason: getErrorReason(error) });
      }
    });
  };
}

/** Syncs unless a sync was requested recently and nothing has invalidated it. */
export function syncCollectionIfDue<Document extends SyncedDocument>(
  collection: SyncedCollection<Document>,
): AppThunk {
  return async (dispatch, getState) => {
    if (
      Date.now() - selectReplica(getState(), collection.name).requestedAt >
      MIN_SYNC_INTERVAL_MS
    ) {
      await dispatch(syncCollection(collection));
    }
  };
}
