import { useCallback, useEffect, useMemo } from 'react';
import { selectUserId } from '../../store/auth/sessionSlice';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import type {
  SyncedCollection,
  SyncedDocument,
} from '../../store/sync/partitions';
import { selectSyncedDocuments } from '../../store/sync/selectSyncedDocuments';
import {
  syncCollection,
  syncCollectionIfDue,
} from '../../store/sync/syncCollection';
import { selectReplica } from '../../store/sync/syncSlice';
import type { Overlaid } from '../../store/writeQueue/overlay';
import type { Resource } from './resource';

interface SyncedResource<Document> extends Resource<Overlaid<Document>[]> {
  /** False while `data` holds only the first stored partitions or the first pages of the first sync. */
  isComplete: boolean;
}

/** Returns the phone's copy of `collection`, overlaid with queued writes, and keeps it in sync. */
export function useSyncedCollection<Document extends SyncedDocument>(
  collection: SyncedCollection<Document>,
): SyncedResource<Document> {
  const dispatch = useAppDispatch();
  const userId = useAppSelector(selectUserId);
  const documents = useAppSelector(state =>
    selectSyncedDocuments(state, collection),
  );
  const isInvalidated = useAppSelector(
    state => selectReplica(state, collection.name).requestedAt === 0,
  );
  const errorReason = useAppSelector(
    state => selectReplica(state, collection.name).errorReason ?? undefined,
  );
  const isComplete = useAppSelector(state => {
    const { isLoaded, readAt } = selectReplica(state, collection.name);
    return isLoaded && readAt > 0;
  });

  useEffect(() => {
    dispatch(syncCollectionIfDue(collection));
  }, [dispatch, collection, userId, isInvalidated]);

  const refresh = useCallback(
    () => dispatch(syncCollection(collection)),
    [dispatch, collection],
  );

  const isReadable =
    errorReason !== 'storageRead' && (isComplete || documents.length > 0);
  const data = isReadable ? documents : undefined;
  return useMemo(
    () => ({ data, errorReason, refresh, isComplete }),
    [data, errorReason, refresh, isComplete],
  );
}
