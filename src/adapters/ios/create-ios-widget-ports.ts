import type { WidgetPorts } from '../../ports/widget-ports';
import { createIosWidgetUpdater } from './widget/ios-widget-updater';

export function createIosWidgetPorts(): WidgetPorts {
  return { widgetUpdater: createIosWidgetUpdater() };
}
