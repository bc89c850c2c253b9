/** `undetermined`: a request shows the system dialog. `denied`: only system settings can grant. */
export type PermissionStatus = 'undetermined' | 'granted' | 'denied';

/** Manages one permission. */
export interface PermissionManager {
  getStatus(): Promise<PermissionStatus>;
  requestPermission(): Promise<PermissionStatus>;
  openSettings(): Promise<void>;
}
