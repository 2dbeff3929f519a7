import { useCallback } from 'react';
import type { Position } from '../../services/location';
import { selectPosition } from '../../store/device/deviceSlice';
import {
  refreshPosition,
  requestPermission,
} from '../../store/device/deviceThunks';
import { useAppDispatch, useAppSelector } from '../../store/hooks';

interface UserPosition {
  /** The approximate position at start-up or at the last return to the foreground. */
  position: Position | null;
  /** Asks for the permission if needed and takes a new fix. Resolves with null without either. */
  requestPosition(): Promise<Position | null>;
}

export function usePosition(): UserPosition {
  const dispatch = useAppDispatch();
  const position = useAppSelector(selectPosition);
  const requestPosition = useCallback(async () => {
    const status = await dispatch(requestPermission('location'));
    return status === 'granted' ? dispatch(refreshPosition()) : null;
  }, [dispatch]);
  return { position, requestPosition };
}
