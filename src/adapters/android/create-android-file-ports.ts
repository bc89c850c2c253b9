import type { FilePorts } from '../../ports/file-ports';

export function createAndroidFilePorts(): FilePorts {
  return {} as FilePorts;
}
