import { object, string, type InferType } from 'yup';

import { instantSchema } from '../../../lib/calendar/schemas';
import type { DocumentDefinition } from '../../../storage';

const lastBackupSchema = object({
  at: instantSchema,
  /** The share sheet does not report whether the file was sent, so Settings names the method. */
  destination: string()
    .required()
    .oneOf(['file', 'share'] as const),
});

export type LastBackup = InferType<typeof lastBackupSchema>;

export const lastBackupDefinition: DocumentDefinition<LastBackup> = {
  kind: 'document',
  name: 'lastBackup',
  schema: lastBackupSchema,
  isBackedUp: false,
};

export const backupStorage = [lastBackupDefinition];
