import type { WidgetPorts } from '../../ports/widget-ports';

export function createIosWidgetPorts(): WidgetPorts {
  return {};
}
