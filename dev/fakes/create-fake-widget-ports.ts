import type { WidgetPorts } from '../../src/ports/widget-ports';
import type { FakeCorePorts } from './create-fake-core-ports';
import { createFakeWidgetUpdater } from './fake-widget-updater';

export function createFakeWidgetPorts(corePorts: FakeCorePorts) {
  const ports = { widgetUpdater: createFakeWidgetUpdater(corePorts) };
  return ports satisfies WidgetPorts;
}
