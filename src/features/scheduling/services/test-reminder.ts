import type { Localizer } from '../../../i18n';
import { MS_PER_HOUR, getLocalDate } from '../../../lib/calendar';
import type { Clock } from '../../../ports/clock';
import type { Database } from '../../../storage';
import type { NotificationSchedule, NotificationSource } from '../domain/schedule';
import { APP_NOTIFICATION_SETTINGS } from './notification-texts';
import { testReminderDefinition } from './scheduling-storage';

/** Long enough to lock the phone first. */
export const TEST_REMINDER_DELAY_SECONDS = 10;
/** Covers the longest snooze, and the longest delay of an inexact alarm. */
const RETENTION_MS = 3 * MS_PER_HOUR;

/** The test reminder is an ordinary schedule, so it takes the same path as every other one. */
export function createTestReminder(dependencies: {
  clock: Clock;
  database: Database;
  localizer: Localizer;
}) {
  const { clock, database, localizer } = dependencies;
  const t = localizer.i18n.getFixedT(null, 'scheduling');
  const document = database.getOptionalDocument(testReminderDefinition);

  function createSchedule(dueAtMs: number): NotificationSchedule {
    const fireTime = { instantMs: dueAtMs, localDue: `${getLocalDate(dueAtMs, 'UTC')}~${dueAtMs}` };
    return {
      id: 'test-reminder',
      revision: String(dueAtMs),
      rule: null,
      findNextFireTime: (afterMs) => (afterMs < dueAtMs ? fireTime : null),
      getContent: () => ({
        ...APP_NOTIFICATION_SETTINGS,
        title: t('test.title'),
        body: t('test.body'),
      }),
    };
  }

  const notificationSource: NotificationSource = {
    subscribe: document.subscribe,
    listSchedules({ nowMs }) {
      const dueAtMs = document.getValue()?.dueAtMs;
      return dueAtMs !== undefined && nowMs < dueAtMs + RETENTION_MS
        ? [createSchedule(dueAtMs)]
        : [];
    },
  };

  return {
    notificationSource,
    scheduleTestReminder(): void {
      document.setValue({ dueAtMs: clock.getNowMs() + TEST_REMINDER_DELAY_SECONDS * 1000 });
    },
  };
}
