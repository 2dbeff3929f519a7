import { useMemo } from 'react';
import { shallowEqual } from 'react-redux';
import { useAppSelector } from '../../store/hooks';
import {
  applyWrites,
  selectOverlayWrites,
  type Overlaid,
} from '../../store/writeQueue/overlay';
import type { QueuedWrite } from '../../store/writeQueue/writeQueueSlice';
import type { Resource, TimedResource } from './resource';

function useOverlayWrites(collection: string, readAt: number): QueuedWrite[] {
  return useAppSelector(
    state => selectOverlayWrites(state, collection, readAt),
    shallowEqual,
  );
}

/**
 * Overlays a list with the user's queued writes to `collection`. Every new document of the
 * collection is appended, so the caller applies its query's filter and order to the result.
 */
export function useOverlaidList<Document extends { id: string }>(
  resource: TimedResource<Document[]>,
  collection: string,
): Resource<Overlaid<Document>[]> {
  const writes = useOverlayWrites(collection, resource.readAt);
  const hasOnlyWrites = resource.errorReason !== undefined && writes.length > 0;
  const data = useMemo(
    () =>
      resource.data || hasOnlyWrites
        ? applyWrites(resource.data ?? [], writes)
        : undefined,
    [resource.data, hasOnlyWrites, writes],
  );
  return useMemo(() => ({ ...resource, data }), [resource, data]);
}

/** Overlays one document with the user's queued writes to it. Null means that it does not exist. */
export function useOverlaidDocument<Document extends { id: string }>(
  resource: TimedResource<Document | null>,
  collection: string,
  documentId: string | null,
): Resource<Overlaid<Document> | null> {
  const writes = useOverlayWrites(collection, resource.readAt);
  const data = useMemo(() => {
    const documentWrites = writes.filter(
      write => write.documentId === documentId,
    );
    const [document] = applyWrites(
      resource.data ? [resource.data] : [],
      documentWrites,
    );
    return document ?? (resource.data === undefined ? undefined : null);
  }, [resource.data, documentId, writes]);
  return useMemo(() => ({ ...resource, data }), [resource, data]);
}
