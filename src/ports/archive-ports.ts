import type { FileBatchWriter } from './file-batch-writer';
import type { StreamCodecs } from './stream-codecs';

export interface ArchivePorts {
  /** A function, so that no codec loads before an archive is used. */
  loadStreamCodecs(): StreamCodecs;
  /** Without it, the files of a batch go through `FileSystem` one by one. */
  fileBatchWriter?: FileBatchWriter;
  /**
   * Stages unfinished files in the cache directory and not in the output directory, for a platform
   * that cannot reach the latter after a restart. `renameEntry` must then work across volumes.
   */
  stagesInCache?: boolean;
}
