import type { WidgetPorts } from '../../src/ports/widget-ports';
import type { FakeCorePorts } from './create-fake-core-ports';

export function createFakeWidgetPorts(_corePorts: FakeCorePorts) {
  const ports = {};
  return ports satisfies WidgetPorts;
}
