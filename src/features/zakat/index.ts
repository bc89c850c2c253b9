import { ar } from './messages/ar';
import { en } from './messages/en';

export * from './hooks/use-hawl';
export * from './hooks/use-zakat-service';
export { createZakatService } from './services/zakat-service';
export { zakatStorage } from './services/zakat-storage';

export const zakatMessages = { en, ar };
