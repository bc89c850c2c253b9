import { getLocalDate } from '../../../lib/calendar';
import type { Clock } from '../../../ports/clock';
import type { IdGenerator } from '../../../ports/id-generator';
import type { Database } from '../../../storage';
import { appendReading, calculateOdometerKm } from '../domain/odometer';
import {
  compareNewestFirst,
  listLatestServiceIds,
  type ServiceDraft,
  type ServiceRecord,
} from '../domain/service-record';
import type { Vehicle } from '../domain/vehicle';
import { serviceRecordsDefinition, vehiclesDefinition } from './vehicles-storage';

export interface MaintenanceDependencies {
  clock: Clock;
  database: Database;
  idGenerator: IdGenerator;
}

export type MaintenanceService = ReturnType<typeof createMaintenanceService>;

/** Odometer readings and service records, which together set a vehicle's derived fields. */
export function createMaintenanceService({
  clock,
  database,
  idGenerator,
}: MaintenanceDependencies) {
  const vehicles = database.getCollection(vehiclesDefinition);
  const serviceRecords = database.getCollection(serviceRecordsDefinition);

  function getVehicle(vehicleId: string): Vehicle {
    const vehicle = vehicles.getRecord(vehicleId);
    if (vehicle === undefined) {
      throw new Error(`vehicleId must name a stored vehicle, received "${vehicleId}"`);
    }
    return vehicle;
  }

  /** Returns the vehicle's records, newest first. */
  function listServiceRecords(vehicleId: string): ServiceRecord[] {
    return serviceRecords
      .listRecords()
      .filter((record) => record.vehicleId === vehicleId)
      .sort(compareNewestFirst);
  }

  function putWithDerivedFields(vehicle: Vehicle): void {
    const records = listServiceRecords(vehicle.id);
    vehicles.putRecord({
      ...vehicle,
      odometerKm: calculateOdometerKm(vehicle.odometerReadings, records),
      latestServiceIds: listLatestServiceIds(records),
    });
  }

  function putServiceRecord(record: ServiceRecord): void {
    database.runTransaction(() => {
      serviceRecords.putRecord(record);
      putWithDerivedFields(getVehicle(record.vehicleId));
    });
  }

  return {
    serviceRecords,
    getVehicle,
    listServiceRecords,

    /** Skips the repeated, unknown and foreign ids that an edited backup can hold. */
    listLatestServiceRecords: (vehicle: Vehicle): ServiceRecord[] =>
      [...new Set(vehicle.latestServiceIds)]
        .flatMap((id) => serviceRecords.getRecord(id) ?? [])
        .filter(({ vehicleId }) => vehicleId === vehicle.id),

    /** Returns what the odometer would be without the service record `recordId`. */
    getOdometerWithout(vehicle: Vehicle, recordId: string | null): number {
      const otherRecords = listServiceRecords(vehicle.id).filter(({ id }) => id !== recordId);
      return calculateOdometerKm(vehicle.odometerReadings, otherRecords);
    },

    /** Throws a `RangeError` when `odometerKm` is below the vehicle's. */
    updateOdometer(vehicleId: string, odometerKm: number): void {
      const vehicle = getVehicle(vehicleId);
      if (odometerKm < vehicle.odometerKm) {
        throw new RangeError(
          `odometerKm must be at least ${vehicle.odometerKm}, received ${odometerKm}`,
        );
      }
      if (odometerKm !== vehicle.odometerReadings.at(-1)?.odometerKm) {
        const date = getLocalDate(clock.getNowMs(), clock.getTimeZone());
        const odometerReadings = appendReading(vehicle.odometerReadings, { date, odometerKm });
        vehicles.putRecord({ ...vehicle, odometerKm, odometerReadings });
      }
    },

    deleteLatestReading(vehicleId: string): void {
      const vehicle = getVehicle(vehicleId);
      putWithDerivedFields({ ...vehicle, odometerReadings: vehicle.odometerReadings.slice(0, -1) });
    },

    /** Creates a record when `recordId` is null or no longer exists. Returns the record's id. */
    saveServiceRecord(vehicleId: string, recordId: string | null, draft: ServiceDraft): string {
      const { id, createdAt } = (recordId === null ? null : serviceRecords.getRecord(recordId)) ?? {
        id: idGenerator.createId(),
        createdAt: new Date(clock.getNowMs()).toISOString(),
      };
      putServiceRecord({ ...draft, id, vehicleId, createdAt });
      return id;
    },

    /** Returns a function that undoes the deletion. */
    deleteServiceRecord(record: ServiceRecord): () => void {
      database.runTransaction(() => {
        serviceRecords.deleteRecord(record.id);
        putWithDerivedFields(getVehicle(record.vehicleId));
      });
      return () => putServiceRecord(record);
    },
  };
}
