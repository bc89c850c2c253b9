import type { DocumentDefinition, LogDefinition } from '../../../storage';
import {
  waterLogSchema,
  waterSettingsSchema,
  type WaterLog,
  type WaterSettings,
} from '../domain/water';

export const waterSettingsDefinition: DocumentDefinition<WaterSettings> = {
  kind: 'document',
  name: 'waterSettings',
  schema: waterSettingsSchema,
  isBackedUp: true,
};

export const waterLogsDefinition: LogDefinition<WaterLog> = {
  kind: 'log',
  name: 'waterLogs',
  schema: waterLogSchema,
  isBackedUp: true,
};

export const waterStorage = [waterSettingsDefinition, waterLogsDefinition];
