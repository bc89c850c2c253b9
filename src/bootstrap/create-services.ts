import { createArchivesService } from '../features/archives';
import { createBackupService } from '../features/backup';
import { createCleanerService } from '../features/cleaner';
import { createCodesService } from '../features/codes';
import { createCurrencyService } from '../features/currency';
import { createDeviceInfoService } from '../features/device-info';
import { createDiagnosticsService } from '../features/diagnostics';
import { createFilesService } from '../features/files';
import { createHabitsService } from '../features/habits';
import { createInstalledAppsService } from '../features/installed-apps';
import { createMetalsService } from '../features/metals';
import { createPrayerService } from '../features/prayer';
import { createPreferencesService } from '../features/preferences';
import { createRemindersService } from '../features/reminders';
import { createSchedulingService } from '../features/scheduling';
import { createTonesService, resolveToneId } from '../features/tones';
import { createUnitsService } from '../features/units';
import { createVehiclesService } from '../features/vehicles';
import { createWaterService } from '../features/water';
import { createWidgetService } from '../features/widget';
import { createZakatService } from '../features/zakat';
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
    settings: preferences.getValue(),
    messagesByNamespace: MESSAGES_BY_NAMESPACE,
  });
  preferences.subscribe(() => localizer.applySettings(preferences.getValue()));

  const foundation = { ...ports, database, preferences, localizer };
  const scheduling = createSchedulingService(foundation);
  const prayer = createPrayerService(foundation);
  const reminders = createRemindersService({ ...foundation, scheduling, prayer });
  const core = { ...foundation, scheduling, prayer, reminders };

  const currency = createCurrencyService(core);
  const metals = createMetalsService({ ...core, currency });
  const archives = createArchivesService(core);
  const features = {
    archives,
    backup: createBackupService({ ...core, archives }),
    cleaner: createCleanerService(core),
    codes: createCodesService(core),
    currency,
    deviceInfo: createDeviceInfoService(core),
    diagnostics: createDiagnosticsService(core),
    files: createFilesService(core),
    habits: createHabitsService(core),
    installedApps: createInstalledAppsService({ ...core, archives }),
    metals,
    tones: createTonesService(core),
    units: createUnitsService(core),
    vehicles: createVehiclesService(core),
    water: createWaterService(core),
    widget: createWidgetService(core),
    zakat: createZakatService(core),
  };

  scheduling.startScheduling({
    sources: [reminders, features.vehicles, features.water, features.habits].map(
      ({ notificationSource }) => notificationSource,
    ),
    getToneName: (tone) => localizer.i18n.t(`tones:names.${resolveToneId(tone)}`),
    findNextPrayer: prayer.findNextNamedPrayer,
    afterReconcile: features.widget.updateWidget,
  });
  return { database, preferences, localizer, scheduling, prayer, reminders, ...features };
}
