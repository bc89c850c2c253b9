import type { WidgetUpdater } from './widget-updater';

export interface WidgetPorts {
  widgetUpdater: WidgetUpdater;
}
