import { array, number, object, string, type InferType } from 'yup';

import { localDateSchema } from '../../../lib/calendar/schemas.ts';

export const VEHICLES_ROUTE = '/vehicles';
export const MAX_VEHICLE_NAME_LENGTH = 60;
export const MAX_PLATE_LENGTH = 20;
export const ODOMETER_KM_RANGE = { min: 0, max: 9_999_999 };
export const LEAD_DAYS_RANGE = { min: 1, max: 365 };

export const odometerSchema = number()
  .required()
  .integer()
  .min(ODOMETER_KM_RANGE.min)
  .max(ODOMETER_KM_RANGE.max);

export const vehicleDetailsSchema = object({
  name: string().trim().required().max(MAX_VEHICLE_NAME_LENGTH),
  plate: string().trim().defined().max(MAX_PLATE_LENGTH),
  registrationExpiry: localDateSchema.nullable(),
  insuranceExpiry: localDateSchema.nullable(),
  inspectionExpiry: localDateSchema.nullable(),
  leadDays: number().required().integer().min(LEAD_DAYS_RANGE.min).max(LEAD_DAYS_RANGE.max),
});

export const vehicleSchema = vehicleDetailsSchema.shape({
  id: string().required(),
  order: number().required().integer(),
  /** The highest of `odometerReadings` and of the vehicle's service records. */
  odometerKm: odometerSchema,
  /** The most recent readings, oldest first. Deleting the last one corrects a typing error. */
  odometerReadings: array(object({ date: localDateSchema, odometerKm: odometerSchema })).required(),
  /** The latest service record of each type, so that finding what is due reads no history. */
  latestServiceIds: array(string().required()).required(),
});

export type VehicleDetails = InferType<typeof vehicleDetailsSchema>;
export type Vehicle = InferType<typeof vehicleSchema>;

export const EMPTY_VEHICLE_DETAILS: VehicleDetails = {
  name: '',
  plate: '',
  registrationExpiry: null,
  insuranceExpiry: null,
  inspectionExpiry: null,
  leadDays: 30,
};

export function getVehicleRoute(vehicleId: string): string {
  return `${VEHICLES_ROUTE}/${encodeURIComponent(vehicleId)}`;
}

/** Without `recordId`, the route adds a new service record. */
export function getServiceEditorRoute(vehicleId: string, recordId?: string): string {
  const query = recordId === undefined ? '' : `?recordId=${encodeURIComponent(recordId)}`;
  return `${getVehicleRoute(vehicleId)}/service${query}`;
}
