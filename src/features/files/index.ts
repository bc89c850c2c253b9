import { ar } from './messages/ar';
import { en } from './messages/en';

export * from './hooks/use-files-service';
export { assertUnchanged, FileRefusedError, toFileFailure } from './services/file-checks';
export { createFilesService, filesStorage } from './services/files-service';
export type { OperationOptions } from './services/operation-types';
export { walkTree } from './services/walk-tree';

export const filesMessages = { en, ar };
