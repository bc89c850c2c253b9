import type { CollectionDefinition } from '../../../storage';
import { serviceRecordSchema, type ServiceRecord } from '../domain/service-record';
import { vehicleSchema, type Vehicle } from '../domain/vehicle';

export const vehiclesDefinition: CollectionDefinition<Vehicle> = {
  kind: 'collection',
  name: 'vehicles',
  schema: vehicleSchema,
  isBackedUp: true,
};

export const serviceRecordsDefinition: CollectionDefinition<ServiceRecord> = {
  kind: 'collection',
  name: 'serviceRecords',
  schema: serviceRecordSchema,
  foreignKeys: [{ field: 'vehicleId', collectionName: vehiclesDefinition.name }],
  isBackedUp: true,
};

export const vehiclesStorage = [vehiclesDefinition, serviceRecordsDefinition];
