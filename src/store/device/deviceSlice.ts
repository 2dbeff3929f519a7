import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Position } from '../../services/location';
import type {
  PermissionKind,
  PermissionStatus,
} from '../../services/permissions';

interface DeviceState {
  isOnline: boolean;
  position: Position | null;
  /** A permission is absent until it has been checked. */
  permissions: Partial<Record<PermissionKind, PermissionStatus>>;
}

const initialState: DeviceState = {
  isOnline: true,
  position: null,
  permissions: {},
};

export const deviceSlice = createSlice({
  name: 'device',
  initialState,
  reducers: {
    connectionChanged(state, action: PayloadAction<boolean>) {
      state.isOnline = action.payload;
    },
    positionChanged(state, action: PayloadAction<Position | null>) {
      state.position = action.payload;
    },
    permissionChanged(
      state,
      {
        payload,
      }: PayloadAction<{ kind: PermissionKind; status: PermissionStatus }>,
    ) {
      state.permissions[payload.kind] = payload.status;
    },
  },
  selectors: {
    selectIsOnline: state => state.isOnline,
    selectPosition: state => state.position,
    selectPermission: (state, kind: PermissionKind) => state.permissions[kind],
  },
});

export const { connectionChanged, positionChanged, permissionChanged } =
  deviceSlice.actions;
export const { selectIsOnline, selectPosition, selectPermission } =
  deviceSlice.selectors;
