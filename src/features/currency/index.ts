import { ar } from './messages/ar';
import { en } from './messages/en';

export { formatCurrencyAmount, getCurrency } from './domain/currencies';
export { convertCurrency, type Rates } from './domain/rates';
export * from './hooks/use-currency-search';
export * from './hooks/use-currency-service';
export * from './hooks/use-format-as-of-time';
export * from './hooks/use-remote-cache';
export {
  createCurrencyService,
  currencyStorage,
  type CurrencyService,
} from './services/currency-service';
export { createRemoteCache } from './services/remote-cache';

export const currencyMessages = { en, ar };
