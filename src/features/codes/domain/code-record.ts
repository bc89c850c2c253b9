import { boolean, object, string, type ObjectSchema } from 'yup';

import type { LocalDate } from '../../../lib/calendar/index.ts';
import { instantSchema, localDateSchema } from '../../../lib/calendar/schemas.ts';
import { CODE_FORMATS, type CodeFormat } from '../../../lib/codes/index.ts';
import { PAYLOAD_KINDS, type PayloadKind } from './payload.ts';

export type ScanInput = 'camera' | 'image';

export interface CodeRecord {
  id: string;
  /** The local date of `createdAt`, which is also the record's key in the history log. */
  date: LocalDate;
  createdAt: string;
  source: 'scan' | 'create';
  /** Null for a created code. */
  scanInput: ScanInput | null;
  format: CodeFormat;
  kind: PayloadKind;
  content: string;
  favorite: boolean;
}

/** Above the capacity of every symbology; a QR code holds the most, 7,089 digits. */
const MAX_CONTENT_LENGTH = 8000;

export const codeRecordSchema: ObjectSchema<CodeRecord> = object({
  id: string().required(),
  date: localDateSchema,
  createdAt: instantSchema,
  source: string<CodeRecord['source']>().required().oneOf(['scan', 'create']),
  scanInput: string<ScanInput>().defined().nullable().oneOf(['camera', 'image']),
  format: string<CodeFormat>().required().oneOf(CODE_FORMATS),
  kind: string<PayloadKind>().required().oneOf(PAYLOAD_KINDS),
  content: string().required().max(MAX_CONTENT_LENGTH),
  favorite: boolean().required(),
});
