import type { ArchivePorts } from '../../ports/archive-ports';

export function createAndroidArchivePorts(): ArchivePorts {
  return {};
}
