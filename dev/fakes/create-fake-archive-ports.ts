import type { ArchivePorts } from '../../src/ports/archive-ports';
import type { FakeCorePorts } from './create-fake-core-ports';
import type { createFakeFilePorts } from './create-fake-file-ports';

export function createFakeArchivePorts(
  _ports: FakeCorePorts & ReturnType<typeof createFakeFilePorts>,
) {
  const ports = {};
  return ports satisfies ArchivePorts;
}
