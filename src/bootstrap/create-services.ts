import { createPrayerService } from '../features/prayer';
import { createPreferencesService } from '../features/preferences';
import { createRemindersService } from '../features/reminders';
import { createSchedulingService } from '../features/scheduling';
import { createLocalizer } from '../i18n';
import type { ServicePorts } from '../ports/app-ports';
import { MIGRATIONS, openDatabase } from '../storage';
import { MESSAGES_BY_NAMESPACE } from './messages';
import { STORAGE_DEFINITIONS } from './storage-definitions';

export type Services = ReturnType<typeof createServices>;

/** Each service declares, in its parameter type, the ports and services that it uses. */
export function createServices(ports: ServicePorts) {
  const database = openDatabase({
    ...ports,
    definitions: STORAGE_DEFINITIONS,
    migrations: MIGRATIONS,
  });
  const preferences = createPreferencesService({ ...ports, database });
  const localizer = createLocalizer({
    ...ports,
    language: preferences.getValue().language,
    messagesByNamespace: MESSAGES_BY_NAMESPACE,
  });
  preferences.subscribe(() => localizer.setLanguage(preferences.getValue().language));

  const foundation = { ...ports, database, preferences, localizer };
  const scheduling = createSchedulingService(foundation);
  const prayer = createPrayerService(foundation);
  const reminders = createRemindersService({ ...foundation, scheduling, prayer });

  scheduling.startScheduling([reminders.notificationSource]);
  return { database, preferences, localizer, scheduling, prayer, reminders };
}
