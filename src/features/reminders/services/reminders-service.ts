import type { Localizer } from '../../../i18n';
import { createMutableValue } from '../../../lib/events';
import type { Clock } from '../../../ports/clock';
import type { IdGenerator } from '../../../ports/id-generator';
import type { Database } from '../../../storage';
import type { PrayerService } from '../../prayer';
import type { SchedulingService } from '../../scheduling';
import type { AlertRule } from '../domain/alert';
import { createCategoryService } from './category-service';
import { createPrayerAlerts } from './prayer-alerts';
import { createReminderSchedules } from './reminder-schedules';
import { createTaskService } from './task-service';

interface RemindersDependencies {
  clock: Clock;
  database: Database;
  idGenerator: IdGenerator;
  localizer: Localizer;
  prayer: PrayerService;
  scheduling: SchedulingService;
}

/** Connects the alert editor to the unsaved task in the task editor beneath it. */
export interface AlertEditRequest {
  /** Null for a new alert. */
  rule: AlertRule | null;
  onSave(rule: AlertRule): void;
  onRemove?(): void;
}

export type RemindersService = ReturnType<typeof createRemindersService>;

export function createRemindersService(dependencies: RemindersDependencies) {
  const taskService = createTaskService(dependencies);
  return {
    ...createCategoryService(dependencies),
    ...taskService,
    ...createPrayerAlerts(dependencies, taskService),
    ...createReminderSchedules(dependencies),
    alertEditRequest: createMutableValue<AlertEditRequest | null>(null),
  };
}
