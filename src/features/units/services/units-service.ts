import type { StorageDefinition } from '../../../storage';

export const unitsStorage: StorageDefinition[] = [];

export type UnitsService = ReturnType<typeof createUnitsService>;

export function createUnitsService(_dependencies: object) {
  return {};
}
