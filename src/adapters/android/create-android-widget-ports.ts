import type { WidgetPorts } from '../../ports/widget-ports';

export function createAndroidWidgetPorts(): WidgetPorts {
  return {};
}
