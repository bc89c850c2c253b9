import { ar } from './messages/ar';
import { en } from './messages/en';

export * from './hooks/use-codes-service';
export { createCodesService, codesStorage } from './services/codes-service';

export const codesMessages = { en, ar };
