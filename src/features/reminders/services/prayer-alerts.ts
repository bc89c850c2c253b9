import type { Localizer } from '../../../i18n';
import type { Database } from '../../../storage';
import { PRAYERS, type Prayer } from '../../prayer';
import type { Alert } from '../domain/alert';
import { EMPTY_TASK_DRAFT } from '../domain/task';
import { createPrayerRule } from '../domain/templates';
import type { TaskService } from './task-service';

export function createPrayerAlerts(
  { database, localizer }: { database: Database; localizer: Localizer },
  taskService: TaskService,
) {
  const t = localizer.i18n.getFixedT(null, ['reminders', 'prayer']);

  function isDailyAlertAt(prayer: Prayer, alert: Alert): boolean {
    return (
      alert.mode === 'prayer' &&
      alert.prayer === prayer &&
      alert.offsetMin === 0 &&
      alert.days.length === 7 &&
      !alert.isRamadanOnly &&
      taskService.tasks.getRecord(alert.taskId)?.enabled === true
    );
  }

  function listPrayersWithoutAlert(): Prayer[] {
    const alerts = taskService.alerts.listRecords();
    return PRAYERS.filter((prayer) => !alerts.some((alert) => isDailyAlertAt(prayer, alert)));
  }

  function addPrayerTask(prayer: Prayer): string {
    return taskService.saveTask(null, {
      ...EMPTY_TASK_DRAFT,
      title: t('prayerAlerts.title', { prayer: t(`prayer:names.${prayer}`) }),
      categoryId: 'worship',
      alerts: [{ id: null, rule: createPrayerRule({ prayer }) }],
    });
  }

  return {
    listPrayersWithoutAlert,

    /** Adds a task for each prayer that has no daily alert, and returns a function that undoes it. */
    addPrayerAlerts(): () => void {
      const taskIds = database.runTransaction(() => listPrayersWithoutAlert().map(addPrayerTask));
      return () => database.runTransaction(() => taskIds.forEach(taskService.deleteTask));
    },
  };
}
