import { number, object, string, type InferType } from 'yup';

import { instantSchema, localDateSchema } from '../../../lib/calendar/schemas.ts';
import { odometerSchema } from './vehicle.ts';

export const SERVICE_TYPES = ['oil', 'service', 'other'] as const;
export const MAX_SERVICE_COST = 1_000_000;
export const MAX_SERVICE_NOTES_LENGTH = 500;

export type ServiceType = (typeof SERVICE_TYPES)[number];

export const serviceRecordSchema = object({
  id: string().required(),
  vehicleId: string().required(),
  type: string().required().oneOf(SERVICE_TYPES),
  date: localDateSchema,
  odometerKm: odometerSchema,
  /** In QAR; 0 when none was entered. */
  cost: number().required().min(0).max(MAX_SERVICE_COST),
  notes: string().defined().max(MAX_SERVICE_NOTES_LENGTH),
  nextDueDate: localDateSchema.nullable(),
  nextDueKm: odometerSchema.nullable(),
  createdAt: instantSchema,
});

export type ServiceRecord = InferType<typeof serviceRecordSchema>;
export type ServiceDraft = Omit<ServiceRecord, 'id' | 'vehicleId' | 'createdAt'>;

export function compareNewestFirst(first: ServiceRecord, second: ServiceRecord): number {
  if (first.date !== second.date) {
    return first.date < second.date ? 1 : -1;
  }
  return (
    second.odometerKm - first.odometerKm ||
    Date.parse(second.createdAt) - Date.parse(first.createdAt)
  );
}

/** Returns the id of the first record of each type in `newestFirstRecords`. */
export function listLatestServiceIds(newestFirstRecords: readonly ServiceRecord[]): string[] {
  return SERVICE_TYPES.flatMap(
    (type) => newestFirstRecords.find((record) => record.type === type)?.id ?? [],
  );
}

/** Adds whole dirhams (hundredths), so that the total has no floating-point residue. */
export function sumCosts(records: readonly ServiceRecord[]): number {
  return records.reduce((total, { cost }) => total + Math.round(cost * 100), 0) / 100;
}
