import type { FileProgress } from '../../../lib/files';
import type { FileSystem } from '../../../ports/file-system';
import type { IdGenerator } from '../../../ports/id-generator';
import type { SharedStorage } from '../../../ports/shared-storage';

export interface FileDependencies {
  fileSystem: FileSystem;
  sharedStorage: SharedStorage;
  idGenerator: IdGenerator;
}

export interface OperationOptions {
  signal: AbortSignal;
  onProgress: (progress: FileProgress) => void;
}
