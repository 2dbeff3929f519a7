import { createSelector, weakMapMemoize } from '@reduxjs/toolkit';
import type { RootState } from '../types';
import {
  applyWrites,
  selectOverlayWrites,
  type Overlaid,
} from '../writeQueue/overlay';
import type { QueuedWrite } from '../writeQueue/writeQueueSlice';
import type { SyncedCollection, SyncedDocument } from './partitions';
import { selectReplica } from './syncSlice';

const selectServerDocuments = createSelector(
  (state: RootState, name: string) => selectReplica(state, name).partitions,
  partitions => Object.values(partitions).flat(),
);

/** Takes the writes as separate arguments, so the result is reused until one of them changes. */
const applyWritesOnce = weakMapMemoize(
  (documents: SyncedDocument[], ...writes: QueuedWrite[]) =>
    applyWrites(documents, writes),
);

/** Selects the phone's copy of `collection`, overlaid with queued writes, in no particular order. */
export function selectSyncedDocuments<Document extends SyncedDocument>(
  state: RootState,
  { name }: SyncedCollection<Document>,
): Overlaid<Document>[] {
  const writes = selectOverlayWrites(
    state,
    name,
    selectReplica(state, name).readAt,
  );
  return applyWritesOnce(
    selectServerDocuments(state, name),
    ...writes,
  ) as Overlaid<Document>[];
}
