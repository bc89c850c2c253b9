import { createProviders } from './providers/create-providers';
import { runProcess } from './run-process';

void runProcess(
  createProviders({
    frankfurterOrigin: 'https://api.frankfurter.dev',
    goldApiOrigin: 'https://api.gold-api.com',
    getCurrencyApiOrigin: (version) => `https://${version}.currency-api.pages.dev`,
    timeoutMs: 10_000,
    retryDelayMs: 2000,
    goldApiDelayMs: 31_000,
  }),
);
