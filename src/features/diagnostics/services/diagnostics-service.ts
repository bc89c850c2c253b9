import type { StorageDefinition } from '../../../storage';

export const diagnosticsStorage: StorageDefinition[] = [];

export type DiagnosticsService = ReturnType<typeof createDiagnosticsService>;

export function createDiagnosticsService(_dependencies: object) {
  return {};
}
