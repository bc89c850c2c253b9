import { archivesStorage } from '../features/archives';
import { backupStorage } from '../features/backup';
import { cleanerStorage } from '../features/cleaner';
import { codesStorage } from '../features/codes';
import { currencyStorage } from '../features/currency';
import { deviceInfoStorage } from '../features/device-info';
import { diagnosticsStorage } from '../features/diagnostics';
import { filesStorage } from '../features/files';
import { habitsStorage } from '../features/habits';
import { installedAppsStorage } from '../features/installed-apps';
import { metalsStorage } from '../features/metals';
import { prayerStorage } from '../features/prayer';
import { preferencesStorage } from '../features/preferences';
import { remindersStorage } from '../features/reminders';
import { schedulingStorage } from '../features/scheduling';
import { tonesStorage } from '../features/tones';
import { unitsStorage } from '../features/units';
import { vehiclesStorage } from '../features/vehicles';
import { waterStorage } from '../features/water';
import { widgetStorage } from '../features/widget';
import { zakatStorage } from '../features/zakat';
import type { StorageDefinition } from '../storage';

/** A collection precedes those that reference it, which backup validation relies on. */
export const STORAGE_DEFINITIONS: readonly StorageDefinition[] = [
  ...preferencesStorage,
  ...schedulingStorage,
  ...prayerStorage,
  ...remindersStorage,
  ...tonesStorage,
  ...diagnosticsStorage,
  ...widgetStorage,
  ...unitsStorage,
  ...currencyStorage,
  ...metalsStorage,
  ...zakatStorage,
  ...vehiclesStorage,
  ...waterStorage,
  ...habitsStorage,
  ...codesStorage,
  ...archivesStorage,
  ...filesStorage,
  ...cleanerStorage,
  ...installedAppsStorage,
  ...deviceInfoStorage,
  ...backupStorage,
];
