import { ar } from './messages/ar';
import { en } from './messages/en';

export { WATER_ROUTE, type WaterSettings } from './domain/water';
export * from './hooks/use-water-service';
export { createWaterService } from './services/water-service';
export { waterStorage } from './services/water-storage';

export const waterMessages = { en, ar };
