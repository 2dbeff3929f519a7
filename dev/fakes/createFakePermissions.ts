import type {
  PermissionKind,
  PermissionService,
  PermissionStatus,
} from '../../src/services/permissions';

interface FakePermissions extends PermissionService {
  statuses: Record<PermissionKind, PermissionStatus>;
  /** The user's choice when an `undetermined` permission is requested. */
  promptResult: 'granted' | 'denied';
  requestedKinds: PermissionKind[];
  openSettingsCount: number;
}

export function createFakePermissions(): FakePermissions {
  const permissions: FakePermissions = {
    statuses: {
      location: 'granted',
      camera: 'granted',
      notifications: 'granted',
    },
    promptResult: 'granted',
    requestedKinds: [],
    openSettingsCount: 0,
    async check(kind) {
      return permissions.statuses[kind];
    },
    async request(kind) {
      permissions.requestedKinds.push(kind);
      if (permissions.statuses[kind] === 'undetermined') {
        permissions.statuses[kind] = permissions.promptResult;
      }
      return permissions.statuses[kind];
    },
    async openSettings() {
      permissions.openSettingsCount += 1;
    },
  };
  return permissions;
}
