import type { StreamCodecs } from './stream-codecs';

export interface ArchivePorts {
  /** A function, so that no codec loads before an archive is used. */
  loadStreamCodecs(): StreamCodecs;
}
