import { number, object, string, type InferType } from 'yup';

import { instantSchema, localDateSchema } from '../../../lib/calendar/schemas.ts';

const qarSchema = number().required().min(0);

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
