import type { Localizer } from '../../../i18n';
import { getLocalDate } from '../../../lib/calendar';
import type { Clock } from '../../../ports/clock';
import type { WidgetPorts } from '../../../ports/widget-ports';
import type { WidgetContent, WidgetEntry, WidgetNoticeKind } from '../../../ports/widget-updater';
import { getPauseEndMs, type PreferencesService } from '../../preferences';
import type { PlanningContext } from '../../scheduling';
import { planTimeline } from '../domain/plan-timeline';
import { createListFormatter } from './list-formatter';
import { iterateUpcomingReminders, type ReminderServices } from './upcoming-reminders';

const NEW_TASK_ROUTE = '/reminder/new';

interface WidgetDependencies extends ReminderServices, WidgetPorts {
  clock: Clock;
  localizer: Localizer;
  preferences: PreferencesService;
}

export function createWidgetService(dependencies: WidgetDependencies) {
  const { clock, localizer, preferences, reminders, widgetUpdater } = dependencies;
  const t = localizer.i18n.getFixedT(null, 'widget');

  function createNotice(kind: WidgetNoticeKind): WidgetContent {
    return { kind, headline: t(`${kind}.headline`), description: t(`${kind}.description`) };
  }

  /** Names the date of the end, because the entry may stay on screen for days. */
  function createTimedPauseNotice(pauseEndMs: number, timeZone: string): WidgetContent {
    const { formatDate, formatInstantTime } = localizer.getFormatter();
    const description = t('pausedUntil', {
      date: formatDate(getLocalDate(pauseEndMs, timeZone), { hasWeekday: true }),
      time: formatInstantTime(pauseEndMs),
    });
    return { kind: 'paused', headline: t('paused.headline'), description };
  }

  function listReminderEntries(context: PlanningContext, maxStepCount: number): WidgetEntry[] {
    const steps = planTimeline(iterateUpcomingReminders(dependencies, context), {
      ...context,
      maxStepCount,
    });
    const formatList = createListFormatter(localizer.getFormatter(), context.timeZone);
    return steps.map((step, index) => {
      const { startsAtMs } = step;
      if (step.reminders.length === 0) {
        return { startsAtMs, content: createNotice('empty') };
      }
      // The last entry stays on screen, where a list would soon show past times as upcoming.
      const isLast = index === steps.length - 1;
      return { startsAtMs, content: isLast ? createNotice('outdated') : formatList(step) };
    });
  }

  function listEntries(): WidgetEntry[] {
    const nowMs = clock.getNowMs();
    const timeZone = clock.getTimeZone();
    const { maxEntryCount } = widgetUpdater;
    const pauseEndMs = getPauseEndMs(preferences.getValue());
    if (pauseEndMs <= nowMs) {
      return listReminderEntries({ nowMs, timeZone }, maxEntryCount);
    }
    if (pauseEndMs === Infinity) {
      return [{ startsAtMs: nowMs, content: createNotice('paused') }];
    }
    return [
      { startsAtMs: nowMs, content: createTimedPauseNotice(pauseEndMs, timeZone) },
      ...listReminderEntries({ nowMs: pauseEndMs, timeZone }, maxEntryCount - 1),
    ];
  }

  async function updateWidget(): Promise<void> {
    const { language, theme } = preferences.getValue();
    const entries = listEntries();
    try {
      widgetUpdater.setTimeline({
        title: t('title'),
        addButton: { label: t('addReminder'), route: NEW_TASK_ROUTE },
        isRtl: language === 'ar',
        theme,
        entries,
      });
    } catch {
      // Reconciliation awaits this call and must not fail with it. The next one tries again.
    }
  }

  // A category's color is the only shown value whose change starts no reconciliation.
  reminders.categories.subscribe(() => void updateWidget());

  return { updateWidget };
}
