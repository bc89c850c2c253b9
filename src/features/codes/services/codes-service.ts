import type { StorageDefinition } from '../../../storage';

export const codesStorage: StorageDefinition[] = [];

export type CodesService = ReturnType<typeof createCodesService>;

export function createCodesService(_dependencies: object) {
  return {};
}
