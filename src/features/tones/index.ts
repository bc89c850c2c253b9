import { ar } from './messages/ar';
import { en } from './messages/en';

export * from './hooks/use-tones-service';
export { createTonesService, tonesStorage } from './services/tones-service';

export const tonesMessages = { en, ar };
