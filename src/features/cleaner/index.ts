import { ar } from './messages/ar';
import { en } from './messages/en';

export * from './hooks/use-cleaner-service';
export { createCleanerService } from './services/cleaner-service';

export const cleanerMessages = { en, ar };
