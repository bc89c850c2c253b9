import type { StorageDefinition } from '../../../storage';

export const archivesStorage: StorageDefinition[] = [];

export type ArchivesService = ReturnType<typeof createArchivesService>;

export function createArchivesService(_dependencies: object) {
  return {};
}
