import { useCallback } from 'react';
import { useServices } from '../../context/ServicesContext';
import type {
  PermissionKind,
  PermissionStatus,
} from '../../services/permissions';
import { selectPermission } from '../../store/device/deviceSlice';
import { requestPermission } from '../../store/device/deviceThunks';
import { useAppDispatch, useAppSelector } from '../../store/hooks';

interface Permission {
  /** Undefined until the first check. It is checked again when the app returns from Settings. */
  status: PermissionStatus | undefined;
  request(): Promise<PermissionStatus>;
  openSettings(): void;
}

export function usePermission(kind: PermissionKind): Permission {
  const { permissions, crashReporter } = useServices();
  const dispatch = useAppDispatch();
  const status = useAppSelector(state => selectPermission(state, kind));
  const request = useCallback(
    () => dispatch(requestPermission(kind)),
    [dispatch, kind],
  );
  const openSettings = useCallback(() => {
    permissions.openSettings().catch(crashReporter.reportError);
  }, [permissions, crashReporter]);
  return { status, request, openSettings };
}
