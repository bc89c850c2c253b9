import type { StorageDefinition } from '../../../storage';

export const currencyStorage: StorageDefinition[] = [];

export type CurrencyService = ReturnType<typeof createCurrencyService>;

export function createCurrencyService(_dependencies: object) {
  return {};
}
