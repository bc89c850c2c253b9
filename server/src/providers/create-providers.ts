import { createCurrencyApiProviders } from './currency-api';
import { createFrankfurterProvider } from './frankfurter';
import { createGoldApiProvider } from './gold-api';
import type { Providers } from './provider';

interface ProviderSettings {
  frankfurterOrigin: string;
  goldApiOrigin: string;
  getCurrencyApiOrigin(version: string): string;
  timeoutMs: number;
  retryDelayMs: number;
  /** The minimum time between two requests to gold-api. */
  goldApiDelayMs: number;
}

export function createProviders(settings: ProviderSettings): Providers {
  const { timeoutMs, retryDelayMs, goldApiDelayMs } = settings;
  const policy = { timeoutMs, retryDelayMs };
  const goldApiPolicy = { timeoutMs, retryDelayMs: goldApiDelayMs };
  const currencyApi = createCurrencyApiProviders(settings.getCurrencyApiOrigin, policy);
  return {
    rates: [createFrankfurterProvider(settings.frankfurterOrigin, policy), currencyApi.rates],
    metals: [createGoldApiProvider(settings.goldApiOrigin, goldApiPolicy), currencyApi.metals],
    metalHistory: currencyApi.metalHistory,
  };
}
