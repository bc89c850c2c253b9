import { getLocalEpochDay } from '../../../lib/calendar/index.ts';
import type { OccurrenceReference } from '../../scheduling/index.ts';
import type { Alert } from './alert.ts';
import type { Task } from './task.ts';

/** The occurrence that a row shows, and that its Done acts on. */
export interface DueOccurrence extends OccurrenceReference {
  state: 'overdue' | 'snoozed' | 'upcoming';
  /** `dueAtMs`, or the end of the snooze. */
  fireAtMs: number;
}

export interface TaskListItem {
  task: Task;
  /** The alert of `occurrence`, or else the task's first alert. */
  alert: Alert | undefined;
  alertCount: number;
  occurrence: DueOccurrence | null;
}

const SECTION_IDS = ['overdue', 'today', 'tomorrow', 'later', 'noAlerts', 'finished'] as const;
export type SectionId = (typeof SECTION_IDS)[number];

export interface TaskListSection {
  id: SectionId;
  items: TaskListItem[];
}

/** True for an enabled task whose alerts have all passed. */
export function isFinished({ task, alert, occurrence }: TaskListItem): boolean {
  return task.enabled && occurrence === null && alert?.mode === 'time';
}

function getSectionId(item: TaskListItem, today: number, timeZone: string): SectionId {
  if (item.alertCount === 0) {
    return 'noAlerts';
  }
  if (item.occurrence === null) {
    return isFinished(item) ? 'finished' : 'later';
  }
  if (item.occurrence.state === 'overdue') {
    return 'overdue';
  }
  const dayCount = getLocalEpochDay(item.occurrence.fireAtMs, timeZone) - today;
  return dayCount === 0 ? 'today' : dayCount === 1 ? 'tomorrow' : 'later';
}

function compareItems(first: TaskListItem, second: TaskListItem): number {
  const firstMs = first.occurrence?.fireAtMs ?? Infinity;
  const secondMs = second.occurrence?.fireAtMs ?? Infinity;
  if (firstMs !== secondMs) {
    return firstMs < secondMs ? -1 : 1;
  }
  return first.task.createdAt < second.task.createdAt ? -1 : 1;
}

/** Returns the non-empty sections, each sorted by fire time. */
export function groupTaskList(
  items: readonly TaskListItem[],
  { nowMs, timeZone }: { nowMs: number; timeZone: string },
): TaskListSection[] {
  const today = getLocalEpochDay(nowMs, timeZone);
  const itemsBySection = new Map<SectionId, TaskListItem[]>(SECTION_IDS.map((id) => [id, []]));
  for (const item of items) {
    itemsBySection.get(getSectionId(item, today, timeZone))?.push(item);
  }
  return [...itemsBySection]
    .filter(([, sectionItems]) => sectionItems.length > 0)
    .map(([id, sectionItems]) => ({ id, items: sectionItems.sort(compareItems) }));
}
