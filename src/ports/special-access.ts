import type { PermissionManager } from './permission-manager';

/** A permission without a system dialog: the user grants it on a settings page. */
export type SpecialAccess = Pick<PermissionManager, 'getStatus' | 'openSettings'>;
