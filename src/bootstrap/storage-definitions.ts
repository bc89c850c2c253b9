import { backupStorage } from '../features/backup';
import { codesStorage } from '../features/codes';
import { currencyStorage } from '../features/currency';
import { filesStorage } from '../features/files';
import { habitsStorage } from '../features/habits';
import { metalsStorage } from '../features/metals';
import { prayerStorage } from '../features/prayer';
import { preferencesStorage } from '../features/preferences';
import { remindersStorage } from '../features/reminders';
import { schedulingStorage } from '../features/scheduling';
import { unitsStorage } from '../features/units';
import { vehiclesStorage } from '../features/vehicles';
import { waterStorage } from '../features/water';
import { zakatStorage } from '../features/zakat';
import type { StorageDefinition } from '../storage';

/** A collection precedes those that reference it, which backup validation relies on. */
export const STORAGE_DEFINITIONS: readonly StorageDefinition[] = [
  ...preferencesStorage,
  ...schedulingStorage,
  ...prayerStorage,
  ...remindersStorage,
  ...unitsStorage,
  ...currencyStorage,
  ...metalsStorage,
  ...zakatStorage,
  ...vehiclesStorage,
  ...waterStorage,
  ...habitsStorage,
  ...codesStorage,
  ...filesStorage,
  ...backupStorage,
];
