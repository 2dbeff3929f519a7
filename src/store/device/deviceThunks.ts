import type { Position } from '../../services/location';
import type {
  PermissionKind,
  PermissionStatus,
} from '../../services/permissions';
import type { AppThunk } from '../types';
import { permissionChanged, positionChanged } from './deviceSlice';

export function checkPermission(
  kind: PermissionKind,
): AppThunk<Promise<PermissionStatus>> {
  return async (dispatch, _getState, { permissions }) => {
    const status = await permissions.check(kind);
    dispatch(permissionChanged({ kind, status }));
    return status;
  };
}

export function requestPermission(
  kind: PermissionKind,
): AppThunk<Promise<PermissionStatus>> {
  return async (dispatch, _getState, { permissions }) => {
    const status = await permissions.request(kind);
    dispatch(permissionChanged({ kind, status }));
    return status;
  };
}

/** Returns null without the permission or a fix. After a failed fix, the last position stays in the state. */
export function refreshPosition(): AppThunk<Promise<Position | null>> {
  return async (dispatch, _getState, { location }) => {
    if ((await dispatch(checkPermission('location'))) !== 'granted') {
      dispatch(positionChanged(null));
      return null;
    }
    const position = await location
      .getPosition({ isPrecise: false })
      .catch(() => null);
    if (position) {
      dispatch(positionChanged(position));
    }
    return position;
  };
}
