export type PermissionKind = 'location' | 'camera' | 'notifications';

/** `undetermined` means that `request` may still show the system's prompt. */
export type PermissionStatus = 'granted' | 'denied' | 'undetermined';

export interface PermissionService {
  check(kind: PermissionKind): Promise<PermissionStatus>;
  request(kind: PermissionKind): Promise<PermissionStatus>;
  /** Opens the app's page in the system settings. */
  openSettings(): Promise<void>;
}
