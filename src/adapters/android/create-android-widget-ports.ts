import type { WidgetPorts } from '../../ports/widget-ports';
import { androidWidgetUpdater } from './widget/android-widget-updater';

export function createAndroidWidgetPorts(): WidgetPorts {
  return { widgetUpdater: androidWidgetUpdater };
}
