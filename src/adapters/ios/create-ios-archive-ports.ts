import type { ArchivePorts } from '../../ports/archive-ports';

export function createIosArchivePorts(): ArchivePorts {
  return {};
}
