import { EMPTY_HABIT_DRAFT, type HabitDraft } from '../../src/features/habits';
import {
  EMPTY_VEHICLE_DETAILS,
  type ServiceDraft,
  type VehicleDetails,
} from '../../src/features/vehicles';
import type { WaterSettings } from '../../src/features/water';
import type { TestApp } from './create-test-app';

/** Saves a daily habit without a reminder unless `fields` says otherwise, and returns its id. */
export function addHabit({ services }: TestApp, fields: Partial<HabitDraft> = {}) {
  return services.habits.saveHabit(null, { ...EMPTY_HABIT_DRAFT, name: 'Read', ...fields });
}

export function addCheckIns({ services }: TestApp, habitId: string, dates: string[]) {
  dates.forEach((date) => services.habits.addCheckIn(habitId, date));
}

/** Saves a car at 50,000 km without documents unless `fields` says otherwise, and returns its id. */
export function addVehicle(
  { services }: TestApp,
  { odometerKm = 50_000, ...fields }: Partial<VehicleDetails> & { odometerKm?: number } = {},
) {
  const details = { ...EMPTY_VEHICLE_DETAILS, name: 'Land Cruiser', ...fields };
  return services.vehicles.addVehicle(details, odometerKm);
}

/** Saves an oil change at 50,000 km unless `fields` says otherwise, and returns its id. */
export function addServiceRecord(
  { services }: TestApp,
  vehicleId: string,
  fields: Partial<ServiceDraft> = {},
) {
  return services.vehicles.saveServiceRecord(vehicleId, null, {
    type: 'oil',
    date: '2026-10-12',
    odometerKm: 50_000,
    cost: 0,
    notes: '',
    nextDueDate: null,
    nextDueKm: null,
    ...fields,
  });
}

/** The default window gives 8 times: 08:00 to 22:00, every 2 hours. */
export function enableWaterReminders({ services }: TestApp, fields: Partial<WaterSettings> = {}) {
  const { settings } = services.water;
  settings.setValue({ ...settings.getValue(), remindersEnabled: true, ...fields });
}
