import { ar } from './messages/ar';
import { en } from './messages/en';

export * from './hooks/use-units-service';
export { createUnitsService, unitsStorage } from './services/units-service';

export const unitsMessages = { en, ar };
