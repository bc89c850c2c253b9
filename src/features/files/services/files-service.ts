import type { StorageDefinition } from '../../../storage';

export const filesStorage: StorageDefinition[] = [];

export type FilesService = ReturnType<typeof createFilesService>;

export function createFilesService(_dependencies: object) {
  return {};
}
