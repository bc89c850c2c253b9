import type { Context, ReactNode } from 'react';

import { PrayerContext } from '../features/prayer';
import { PreferencesContext } from '../features/preferences';
import { RemindersContext } from '../features/reminders';
import { SchedulingContext } from '../features/scheduling';
import { QuarantineContext } from '../features/settings';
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
  return tree;
}
