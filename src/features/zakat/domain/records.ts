import { number, object, string, type InferType } from 'yup';

import { instantSchema, localDateSchema } from '../../../lib/calendar/schemas.ts';

// JSON.parse reads 1e999 as Infinity, which no screen can format.
const qarSchema = number().required().min(0).lessThan(Infinity);

export const zakatEntrySchema = object({
  id: string().required(),
  date: instantSchema,
  assetsQar: qarSchema,
  debtsQar: qarSchema,
  nisabQar: qarSchema,
  dueQar: qarSchema,
});

export type ZakatEntry = InferType<typeof zakatEntrySchema>;

/** `date` is the day that the user picked. The task's alert holds its Hijri month and day. */
export const hawlSettingSchema = object({ date: localDateSchema, taskId: string().required() });

export type HawlSetting = InferType<typeof hawlSettingSchema>;
