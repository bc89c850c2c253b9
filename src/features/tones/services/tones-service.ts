import type { StorageDefinition } from '../../../storage';

export const tonesStorage: StorageDefinition[] = [];

export type TonesService = ReturnType<typeof createTonesService>;

export function createTonesService(_dependencies: object) {
  return {};
}
