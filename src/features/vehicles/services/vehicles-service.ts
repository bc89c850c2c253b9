import type { Localizer } from '../../../i18n';
import { getLocalDate, type LocalDate } from '../../../lib/calendar';
import { listUpcomingServices } from '../domain/upcoming-service';
import type { Vehicle, VehicleDetails } from '../domain/vehicle';
import { listDocuments } from '../domain/vehicle-document';
import type { VehicleStatus } from '../domain/vehicle-status';
import { createMaintenanceService, type MaintenanceDependencies } from './maintenance-service';
import { createVehicleNotificationSource } from './vehicle-schedules';
import { vehiclesDefinition } from './vehicles-storage';

export type VehiclesService = ReturnType<typeof createVehiclesService>;

export function createVehiclesService(
  dependencies: MaintenanceDependencies & { localizer: Localizer },
) {
  const { clock, database, idGenerator } = dependencies;
  const vehicles = database.getCollection(vehiclesDefinition);
  const maintenance = createMaintenanceService(dependencies);

  function listVehicles(): Vehicle[] {
    return [...vehicles.listRecords()].sort((first, second) => first.order - second.order);
  }

  function putVehicle(vehicle: Vehicle): void {
    vehicles.putRecord({ ...vehicle, name: vehicle.name.trim(), plate: vehicle.plate.trim() });
  }

  function getStatus(vehicle: Vehicle, today: LocalDate): VehicleStatus {
    const latestRecords = maintenance.listLatestServiceRecords(vehicle);
    const { odometerKm } = vehicle;
    return {
      vehicle,
      upcomingServices: listUpcomingServices(latestRecords, { odometerKm, today }),
      documents: listDocuments(vehicle, today),
    };
  }

  return {
    ...maintenance,
    vehicles,
    notificationSource: createVehicleNotificationSource(dependencies, maintenance),
    getStatus,
    listStatuses: (today: LocalDate) => listVehicles().map((vehicle) => getStatus(vehicle, today)),

    /** Returns the new vehicle's id. */
    addVehicle(details: VehicleDetails, odometerKm: number): string {
      const id = idGenerator.createId();
      const date = getLocalDate(clock.getNowMs(), clock.getTimeZone());
      putVehicle({
        ...details,
        id,
        order: (listVehicles().at(-1)?.order ?? -1) + 1,
        odometerKm,
        odometerReadings: [{ date, odometerKm }],
        latestServiceIds: [],
      });
      return id;
    },

    updateVehicle(vehicleId: string, changes: Partial<VehicleDetails>): void {
      putVehicle({ ...maintenance.getVehicle(vehicleId), ...changes });
    },

    /** Deletes the vehicle and its service records, and returns a function that undoes it. */
    deleteVehicle(vehicleId: string): () => void {
      const deletedRows = vehicles.deleteRecord(vehicleId);
      return () => database.restoreRows(deletedRows);
    },
  };
}
