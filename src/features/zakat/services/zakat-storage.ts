import type { CollectionDefinition, DocumentDefinition } from '../../../storage';
import {
  hawlSettingSchema,
  zakatEntrySchema,
  type HawlSetting,
  type ZakatEntry,
} from '../domain/records';
import { worksheetSchema, type Worksheet } from '../domain/worksheet';

export const worksheetDefinition: DocumentDefinition<Worksheet> = {
  kind: 'document',
  name: 'zakatWorksheet',
  schema: worksheetSchema,
  isBackedUp: true,
};

export const entriesDefinition: CollectionDefinition<ZakatEntry> = {
  kind: 'collection',
  name: 'zakatEntries',
  schema: zakatEntrySchema,
  isBackedUp: true,
};

/** `taskId` is no foreign key: the hawl reads as not set while its task doesn't exist. */
export const hawlDefinition: DocumentDefinition<HawlSetting> = {
  kind: 'document',
  name: 'hawlSetting',
  schema: hawlSettingSchema,
  isBackedUp: true,
};

export const zakatStorage = [worksheetDefinition, entriesDefinition, hawlDefinition];
