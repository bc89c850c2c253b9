import { combineSubscribables } from '../../../lib/events';
import type { StorageDefinition } from '../../../storage';

export const habitsStorage: StorageDefinition[] = [];

export type HabitsService = ReturnType<typeof createHabitsService>;

export function createHabitsService(_dependencies: object) {
  return { notificationSource: { ...combineSubscribables(), listSchedules: () => [] } };
}
