import type { ArchivePorts } from '../../ports/archive-ports';
import { createNativeStreamCodecs } from './archives/native-stream-codecs';

export function createAndroidArchivePorts(): ArchivePorts {
  return { loadStreamCodecs: createNativeStreamCodecs };
}
