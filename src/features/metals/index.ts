import { ar } from './messages/ar';
import { en } from './messages/en';

export { getGoldTrend } from './domain/gold-trend';
export { KARATS, KARAT_NUMBERS, NISAB_GRAMS, calculateKaratPrices } from './domain/metal-price';
export type { MetalPrice } from './domain/metal-price';
export * from './hooks/use-metals-service';
export { createMetalsService, metalsStorage } from './services/metals-service';

export const metalsMessages = { en, ar };
