import { ar } from './messages/ar';
import { en } from './messages/en';

export * from './hooks/use-currency-service';
export { createCurrencyService, currencyStorage } from './services/currency-service';

export const currencyMessages = { en, ar };
