import type { Clock } from '../../../ports/clock';
import type { FileSystem } from '../../../ports/file-system';
import type { SharedStorage } from '../../../ports/shared-storage';
import { deleteSelection, type DeleteSelectionOptions } from './delete-selection';
import { scanStorage, type ScanOptions } from './scan-storage';

export type CleanerService = ReturnType<typeof createCleanerService>;

export function createCleanerService(dependencies: {
  clock: Clock;
  fileSystem: FileSystem;
  sharedStorage: SharedStorage;
}) {
  const { clock, sharedStorage } = dependencies;
  return {
    scanStorage: (options: ScanOptions) =>
      scanStorage(sharedStorage, { ...options, nowMs: clock.getNowMs() }),
    deleteSelection: (options: DeleteSelectionOptions) => deleteSelection(dependencies, options),
    requestAppCacheClearing: () => sharedStorage.requestAppCacheClearing(),
  };
}
