/** `undetermined` means that the system prompt can still be shown. */
export type PermissionStatus = 'undetermined' | 'granted' | 'denied';

export type PermissionName = 'foregroundLocation' | 'backgroundLocation' | 'notifications';

export interface PermissionState extends Record<PermissionName, PermissionStatus> {
  isLocationPrecise: boolean;
}

export interface PermissionProvider {
  getPermissions: () => Promise<PermissionState>;
  /** Shows the system prompt and resolves when it closes. */
  requestPermission: (name: PermissionName) => Promise<void>;
  openSystemSettings: () => Promise<void>;
}
