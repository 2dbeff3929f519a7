import { Platform } from 'react-native';
import {
  check,
  checkNotifications,
  openSettings,
  PERMISSIONS,
  requestMultiple,
  requestNotifications,
  type Permission,
  type PermissionStatus as SystemStatus,
} from 'react-native-permissions';
import type {
  PermissionKind,
  PermissionService,
  PermissionStatus,
} from '../permissions';

const STATUS_BY_SYSTEM_STATUS: Record<SystemStatus, PermissionStatus> = {
  granted: 'granted',
  limited: 'granted',
  denied: 'undetermined',
  blocked: 'denied',
  unavailable: 'denied',
};

/** The first permission decides the status, so an approximate location counts as granted. */
function getSystemPermissions(
  kind: 'location' | 'camera',
): [Permission, ...Permission[]] {
  const { IOS, ANDROID } = PERMISSIONS;
  if (kind === 'camera') {
    return [Platform.OS === 'ios' ? IOS.CAMERA : ANDROID.CAMERA];
  }
  return Platform.OS === 'ios'
    ? [IOS.LOCATION_WHEN_IN_USE]
    : [ANDROID.ACCESS_COARSE_LOCATION, ANDROID.ACCESS_FINE_LOCATION];
}

async function checkSystemStatus(kind: PermissionKind): Promise<SystemStatus> {
  return kind === 'notifications'
    ? (await checkNotifications()).status
    : check(getSystemPermissions(kind)[0]);
}

async function requestSystemStatus(
  kind: PermissionKind,
): Promise<SystemStatus> {
  if (kind === 'notifications') {
    return (await requestNotifications(['alert', 'sound'])).status;
  }
  const permissions = getSystemPermissions(kind);
  return (await requestMultiple(permissions))[permissions[0]];
}

export function createNativePermissions(): PermissionService {
  // On Android, a check cannot tell a refused permission from one that was never requested.
  const refusedKinds = new Set<PermissionKind>();

  return {
    async check(kind) {
      const status = STATUS_BY_SYSTEM_STATUS[await checkSystemStatus(kind)];
      return status === 'undetermined' && refusedKinds.has(kind)
        ? 'denied'
        : status;
    },
    async request(kind) {
      if (
        STATUS_BY_SYSTEM_STATUS[await requestSystemStatus(kind)] === 'granted'
      ) {
        return 'granted';
      }
      refusedKinds.add(kind);
      return 'denied';
    },
    openSettings: () => openSettings('application'),
  };
}
