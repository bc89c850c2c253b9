import type { Clock } from '../../../ports/clock';
import type { IdGenerator } from '../../../ports/id-generator';
import type { Database } from '../../../storage';
import { getAlertRule, type Alert } from '../domain/alert';
import { getRuleRevision } from '../domain/alert-fire-times';
import { GENERAL_CATEGORY_ID } from '../domain/category';
import type { TaskDraft } from '../domain/task';
import { alertsDefinition, categoriesDefinition, tasksDefinition } from './reminders-storage';

interface TaskDependencies {
  clock: Clock;
  database: Database;
  idGenerator: IdGenerator;
}

export type TaskService = ReturnType<typeof createTaskService>;

export function createTaskService({ clock, database, idGenerator }: TaskDependencies) {
  const tasks = database.getCollection(tasksDefinition);
  const alerts = database.getCollection(alertsDefinition);
  const categories = database.getCollection(categoriesDefinition);

  function listAlerts(taskId: string): Alert[] {
    return alerts
      .listRecords()
      .filter((alert) => alert.taskId === taskId)
      .sort((first, second) => first.order - second.order);
  }

  function replaceAlerts(taskId: string, drafts: TaskDraft['alerts']): void {
    const storedAlerts = listAlerts(taskId);
    for (const { id } of storedAlerts) {
      if (!drafts.some((draft) => draft.id === id)) {
        alerts.deleteRecord(id);
      }
    }
    drafts.forEach(({ id, rule }, order) => {
      const stored = storedAlerts.find((alert) => alert.id === id);
      const isUnchanged =
        stored?.order === order && getRuleRevision(getAlertRule(stored)) === getRuleRevision(rule);
      if (!isUnchanged) {
        alerts.putRecord({ ...rule, id: stored?.id ?? idGenerator.createId(), taskId, order });
      }
    });
  }

  return {
    tasks,
    alerts,
    listAlerts,

    getTaskDraft(taskId: string): TaskDraft | null {
      const task = tasks.getRecord(taskId);
      if (task === undefined) {
        return null;
      }
      const { title, notes, categoryId, important, tone, vibrate, followUpMin = null } = task;
      const drafts = listAlerts(taskId).map((alert) => ({
        id: alert.id,
        rule: getAlertRule(alert),
      }));
      return { title, notes, categoryId, important, tone, vibrate, followUpMin, alerts: drafts };
    },

    /** Creates a task when `taskId` is null or no longer exists. Returns the task's id. */
    saveTask(taskId: string | null, { alerts: alertDrafts, ...fields }: TaskDraft): string {
      const task = (taskId === null ? undefined : tasks.getRecord(taskId)) ?? {
        id: idGenerator.createId(),
        enabled: true,
        createdAt: new Date(clock.getNowMs()).toISOString(),
      };
      const categoryId = categories.getRecord(fields.categoryId)?.id ?? GENERAL_CATEGORY_ID;
      database.runTransaction(() => {
        tasks.putRecord({ ...task, ...fields, title: fields.title.trim(), categoryId });
        replaceAlerts(task.id, alertDrafts);
      });
      return task.id;
    },

    setTaskEnabled(taskId: string, { enabled }: { enabled: boolean }): void {
      const task = tasks.getRecord(taskId);
      if (task !== undefined) {
        tasks.putRecord({ ...task, enabled });
      }
    },

    /** Returns a function that undoes the deletion. */
    deleteTask(taskId: string): () => void {
      const deletedRows = tasks.deleteRecord(taskId);
      return () => database.restoreRows(deletedRows);
    },
  };
}
