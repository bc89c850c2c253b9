import { combineSubscribables } from '../../../lib/events';
import type { StorageDefinition } from '../../../storage';

export const waterStorage: StorageDefinition[] = [];

export type WaterService = ReturnType<typeof createWaterService>;

export function createWaterService(_dependencies: object) {
  return { notificationSource: { ...combineSubscribables(), listSchedules: () => [] } };
}
