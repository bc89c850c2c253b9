import type { CodePorts } from '../../src/ports/code-ports';
import type { FakeCorePorts } from './create-fake-core-ports';
import type { createFakeFilePorts } from './create-fake-file-ports';

export function createFakeCodePorts(
  _ports: FakeCorePorts & ReturnType<typeof createFakeFilePorts>,
) {
  const ports = {};
  return ports satisfies CodePorts;
}
