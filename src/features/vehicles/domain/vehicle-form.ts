import { string, type InferType } from 'yup';

import { parseIntegerInRange } from '../../../lib/numbers/index.ts';
import {
  EMPTY_VEHICLE_DETAILS,
  ODOMETER_KM_RANGE,
  vehicleDetailsSchema,
  type Vehicle,
} from './vehicle.ts';

export const LEAD_DAYS_OPTIONS = [7, 14, 30, 45, 60, 90];

/** The editor shows `odometerText` only for a new vehicle. */
export const vehicleFormSchema = vehicleDetailsSchema.shape({
  odometerText: string()
    .defined()
    .test((text) => parseIntegerInRange(text, ODOMETER_KM_RANGE) !== null),
});

export type VehicleForm = InferType<typeof vehicleFormSchema>;

export function createVehicleForm(vehicle: Vehicle | null): VehicleForm {
  if (vehicle === null) {
    return { ...EMPTY_VEHICLE_DETAILS, odometerText: '' };
  }
  const details = vehicleDetailsSchema.cast(vehicle, { stripUnknown: true });
  return { ...details, odometerText: String(vehicle.odometerKm) };
}
