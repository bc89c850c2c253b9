import type { FilePorts } from '../../ports/file-ports';

export function createIosFilePorts(): FilePorts {
  return {} as FilePorts;
}
