import { combineSubscribables } from '../../../lib/events';
import type { StorageDefinition } from '../../../storage';

export const vehiclesStorage: StorageDefinition[] = [];

export type VehiclesService = ReturnType<typeof createVehiclesService>;

export function createVehiclesService(_dependencies: object) {
  return { notificationSource: { ...combineSubscribables(), listSchedules: () => [] } };
}
