import type { Context, ReactNode } from 'react';

import { ArchivesContext } from '../features/archives';
import { BackupContext } from '../features/backup';
import { CleanerContext } from '../features/cleaner';
import { CodesContext } from '../features/codes';
import { CurrencyContext } from '../features/currency';
import { DeviceInfoContext } from '../features/device-info';
import { DiagnosticsContext } from '../features/diagnostics';
import { FilesContext } from '../features/files';
import { HabitsContext } from '../features/habits';
import { InstalledAppsContext } from '../features/installed-apps';
import { MetalsContext } from '../features/metals';
import { PrayerContext } from '../features/prayer';
import { PreferencesContext } from '../features/preferences';
import { RemindersContext } from '../features/reminders';
import { SchedulingContext } from '../features/scheduling';
import { QuarantineContext } from '../features/settings';
import { TonesContext } from '../features/tones';
import { UnitsContext } from '../features/units';
import { VehiclesContext } from '../features/vehicles';
import { WaterContext } from '../features/water';
import { ZakatContext } from '../features/zakat';
import type { Services } from './create-services';

export function ServiceProviders({
  services,
  children,
}: {
  services: Services;
  children: ReactNode;
}) {
  let tree = children;
  function provideValue<Value>(ValueContext: Context<Value | null>, value: Value): void {
    tree = <ValueContext value={value}>{tree}</ValueContext>;
  }

  provideValue(QuarantineContext, services.database.quarantinedCount);
  provideValue(PreferencesContext, services.preferences);
  provideValue(SchedulingContext, services.scheduling);
  provideValue(PrayerContext, services.prayer);
  provideValue(RemindersContext, services.reminders);
  provideValue(TonesContext, services.tones);
  provideValue(DiagnosticsContext, services.diagnostics);
  provideValue(UnitsContext, services.units);
  provideValue(CurrencyContext, services.currency);
  provideValue(MetalsContext, services.metals);
  provideValue(ZakatContext, services.zakat);
  provideValue(VehiclesContext, services.vehicles);
  provideValue(WaterContext, services.water);
  provideValue(HabitsContext, services.habits);
  provideValue(CodesContext, services.codes);
  provideValue(ArchivesContext, services.archives);
  provideValue(FilesContext, services.files);
  provideValue(CleanerContext, services.cleaner);
  provideValue(InstalledAppsContext, services.installedApps);
  provideValue(DeviceInfoContext, services.deviceInfo);
  provideValue(BackupContext, services.backup);
  return tree;
}
