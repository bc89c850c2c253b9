import type { ArchivePorts } from '../../ports/archive-ports';
import { nativeFileBatchWriter } from './archives/native-file-batch-writer';
import { createNativeStreamCodecs } from './archives/native-stream-codecs';

export function createAndroidArchivePorts(): ArchivePorts {
  return { loadStreamCodecs: createNativeStreamCodecs, fileBatchWriter: nativeFileBatchWriter };
}
