import { prayerStorage } from '../features/prayer';
import { preferencesStorage } from '../features/preferences';
import { remindersStorage } from '../features/reminders';
import { schedulingStorage } from '../features/scheduling';
import type { StorageDefinition } from '../storage';

export const STORAGE_DEFINITIONS: readonly StorageDefinition[] = [
  ...preferencesStorage,
  ...schedulingStorage,
  ...prayerStorage,
  ...remindersStorage,
];
