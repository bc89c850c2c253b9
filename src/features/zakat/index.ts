import { ar } from './messages/ar';
import { en } from './messages/en';

export * from './hooks/use-zakat-service';
export { createZakatService, zakatStorage } from './services/zakat-service';

export const zakatMessages = { en, ar };
