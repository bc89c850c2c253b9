import { ar } from './messages/ar';
import { en } from './messages/en';

export type { ServiceDraft } from './domain/service-record';
export { EMPTY_VEHICLE_DETAILS, VEHICLES_ROUTE, type VehicleDetails } from './domain/vehicle';
export { listWarnings } from './domain/vehicle-status';
export * from './hooks/use-vehicles-service';
export { describeWarning, formatDistance } from './services/describe-vehicle';
export { createVehiclesService } from './services/vehicles-service';
export { vehiclesStorage } from './services/vehicles-storage';

export const vehiclesMessages = { en, ar };
