import type { PermissionManager } from '../../../ports/permission-manager';
import type { SharedStorage } from '../../../ports/shared-storage';

function rejectCall(): Promise<never> {
  return Promise.reject(new Error('iOS has no shared storage'));
}

/** iOS confines an app to its container and to what the user picks. */
export const unavailableSharedStorage: SharedStorage = {
  listVolumes: async () => [],
  listDirectories: rejectCall,
  countChildren: rejectCall,
  getFileIds: rejectCall,
  hashRanges: rejectCall,
  compareRange: rejectCall,
  copyRange: rejectCall,
  finishCopy: rejectCall,
  getThumbnailUri: rejectCall,
  openFile: rejectCall,
  requestAppCacheClearing: rejectCall,
};

export const unavailableAllFilesPermission: PermissionManager = {
  getStatus: async () => 'denied',
  requestPermission: async () => 'denied',
  openSettings: rejectCall,
};
