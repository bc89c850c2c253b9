import { ar } from './messages/ar';
import { en } from './messages/en';

export * from './hooks/use-water-service';
export { createWaterService, waterStorage } from './services/water-service';

export const waterMessages = { en, ar };
