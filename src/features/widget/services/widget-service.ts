import type { StorageDefinition } from '../../../storage';

export const widgetStorage: StorageDefinition[] = [];

export type WidgetService = ReturnType<typeof createWidgetService>;

export function createWidgetService(_dependencies: object) {
  return { updateWidget: async () => {} };
}
