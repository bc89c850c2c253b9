import type { PermissionManager, PermissionStatus } from '../../src/ports/permission-manager';

export interface FakePermissionManager extends PermissionManager {
  status: PermissionStatus;
  /** What the user chooses when the system dialog appears. */
  dialogResult: PermissionStatus;
  dialogCount: number;
  openSettingsCount: number;
}

export function createFakePermissionManager(
  status: PermissionStatus = 'undetermined',
): FakePermissionManager {
  const manager: FakePermissionManager = {
    status,
    dialogResult: 'granted',
    dialogCount: 0,
    openSettingsCount: 0,
    getStatus: async () => manager.status,
    async requestPermission() {
      if (manager.status === 'undetermined') {
        manager.dialogCount += 1;
        manager.status = manager.dialogResult;
      }
      return manager.status;
    },
    async openSettings() {
      manager.openSettingsCount += 1;
    },
  };
  return manager;
}

export function isFakePermissionManager(port: unknown): port is FakePermissionManager {
  return typeof port === 'object' && port !== null && 'dialogResult' in port;
}
