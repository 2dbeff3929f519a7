import { useCallback } from 'react';
import { useAppDispatch } from '../../store/hooks';
import {
  enqueueWrite,
  type WriteRequest,
} from '../../store/writeQueue/enqueueWrite';

/** Returns a function that queues a write to one of the user's own documents. */
export function useEnqueueWrite(): (request: WriteRequest) => Promise<void> {
  const dispatch = useAppDispatch();
  return useCallback(request => dispatch(enqueueWrite(request)), [dispatch]);
}
