import { ar } from './messages/ar';
import { en } from './messages/en';

export * from './hooks/use-vehicles-service';
export { createVehiclesService, vehiclesStorage } from './services/vehicles-service';

export const vehiclesMessages = { en, ar };
