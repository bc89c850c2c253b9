import type { FilePorts } from '../../src/ports/file-ports';
import type { FakeCorePorts } from './create-fake-core-ports';

export function createFakeFilePorts(_corePorts: FakeCorePorts) {
  const ports = {};
  return ports satisfies FilePorts;
}
