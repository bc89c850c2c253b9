import { ar } from './messages/ar';
import { en } from './messages/en';

export * from './hooks/use-metals-service';
export { createMetalsService, metalsStorage } from './services/metals-service';

export const metalsMessages = { en, ar };
