import { Linking } from 'react-native';

import type { PermissionManager, PermissionStatus } from '../../ports/permission-manager';

interface ExpoPermissionResponse {
  granted: boolean;
  canAskAgain: boolean;
}

function toPermissionStatus({ granted, canAskAgain }: ExpoPermissionResponse): PermissionStatus {
  if (granted) {
    return 'granted';
  }
  return canAskAgain ? 'undetermined' : 'denied';
}

/** Adapts the get and request functions that every Expo module exports for its permission. */
export function createExpoPermissionManager(functions: {
  getPermission(): Promise<ExpoPermissionResponse>;
  requestPermission(): Promise<ExpoPermissionResponse>;
}): PermissionManager {
  return {
    getStatus: async () => toPermissionStatus(await functions.getPermission()),
    requestPermission: async () => toPermissionStatus(await functions.requestPermission()),
    openSettings: () => Linking.openSettings(),
  };
}
