import { archivesMessages } from '../features/archives';
import { backupMessages } from '../features/backup';
import { cleanerMessages } from '../features/cleaner';
import { codesMessages } from '../features/codes';
import { currencyMessages } from '../features/currency';
import { deviceInfoMessages } from '../features/device-info';
import { diagnosticsMessages } from '../features/diagnostics';
import { filesMessages } from '../features/files';
import { habitsMessages } from '../features/habits';
import { installedAppsMessages } from '../features/installed-apps';
import { metalsMessages } from '../features/metals';
import { prayerMessages } from '../features/prayer';
import { remindersMessages } from '../features/reminders';
import { schedulingMessages } from '../features/scheduling';
import { settingsMessages } from '../features/settings';
import { tonesMessages } from '../features/tones';
import { toolsMessages } from '../features/tools';
import { unitsMessages } from '../features/units';
import { vehiclesMessages } from '../features/vehicles';
import { waterMessages } from '../features/water';
import { widgetMessages } from '../features/widget';
import { zakatMessages } from '../features/zakat';
import { commonMessages } from '../i18n';

export const MESSAGES_BY_NAMESPACE = {
  common: commonMessages,
  prayer: prayerMessages,
  reminders: remindersMessages,
  scheduling: schedulingMessages,
  tones: tonesMessages,
  diagnostics: diagnosticsMessages,
  widget: widgetMessages,
  units: unitsMessages,
  currency: currencyMessages,
  metals: metalsMessages,
  zakat: zakatMessages,
  vehicles: vehiclesMessages,
  water: waterMessages,
  habits: habitsMessages,
  codes: codesMessages,
  archives: archivesMessages,
  files: filesMessages,
  cleaner: cleanerMessages,
  installedApps: installedAppsMessages,
  deviceInfo: deviceInfoMessages,
  backup: backupMessages,
  settings: settingsMessages,
  tools: toolsMessages,
};

type Catalogs = typeof MESSAGES_BY_NAMESPACE;

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: { [Namespace in keyof Catalogs]: Catalogs[Namespace]['en'] };
  }
}
