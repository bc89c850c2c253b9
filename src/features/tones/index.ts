import { ar } from './messages/ar';
import { en } from './messages/en';

export { TONE_IDS, resolveToneId } from './domain/tones';
export * from './hooks/use-tones-service';
export { createTonesService } from './services/tones-service';

export const tonesMessages = { en, ar };
