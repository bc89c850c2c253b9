import type { StorageDefinition } from '../../../storage';

export const zakatStorage: StorageDefinition[] = [];

export type ZakatService = ReturnType<typeof createZakatService>;

export function createZakatService(_dependencies: object) {
  return {};
}
