import type { StorageDefinition } from '../../../storage';

export const cleanerStorage: StorageDefinition[] = [];

export type CleanerService = ReturnType<typeof createCleanerService>;

export function createCleanerService(_dependencies: object) {
  return {};
}
