import type { ServiceRecord } from './service-record.ts';
import type { Vehicle } from './vehicle.ts';

const MAX_UNCONFIRMED_JUMP_KM = 10_000;
const MAX_RETAINED_READING_COUNT = 20;

export type OdometerReading = Vehicle['odometerReadings'][number];

export function calculateOdometerKm(
  readings: readonly OdometerReading[],
  records: readonly ServiceRecord[],
): number {
  return Math.max(0, ...[...readings, ...records].map(({ odometerKm }) => odometerKm));
}

export function appendReading(
  readings: readonly OdometerReading[],
  reading: OdometerReading,
): OdometerReading[] {
  return [...readings, reading].slice(-MAX_RETAINED_READING_COUNT);
}

/** A large jump is more often a typing error. A vehicle without any reading has no baseline. */
export function needsJumpConfirmation(vehicle: Vehicle, newOdometerKm: number): boolean {
  const hasBaseline = vehicle.odometerReadings.length > 0 || vehicle.latestServiceIds.length > 0;
  return hasBaseline && newOdometerKm - vehicle.odometerKm > MAX_UNCONFIRMED_JUMP_KM;
}
