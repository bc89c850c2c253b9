import type { StorageDefinition } from '../../../storage';

export const metalsStorage: StorageDefinition[] = [];

export type MetalsService = ReturnType<typeof createMetalsService>;

export function createMetalsService(_dependencies: object) {
  return {};
}
