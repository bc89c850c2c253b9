import { readFileBytes } from '../../../../lib/files';
import { hasFailureCode } from '../../domain/archive-error';
import type { ArchiveSource } from '../../domain/archive-listing';
import { detectCompression, isTarHeader, TAR_BLOCK_BYTES } from '../../domain/detect-format';
import { parsePartName } from '../../domain/split-parts';
import { getArchivePart } from './find-zip-parts';
import { openStreamArchive } from './open-stream-archive';
import { openZip, type OpenOptions } from './open-zip';
import type { EnginePorts, OpenedArchive } from './types';

/** Detects the format from the contents, and lists the entries. */
export async function openArchive(
  ports: EnginePorts,
  source: ArchiveSource,
  options: OpenOptions,
): Promise<OpenedArchive> {
  // A part of a split ZIP starts with arbitrary bytes, which can resemble any other format.
  if (parsePartName(source.name) !== null) {
    return openZip(ports, source, { ...options, hasZipSignature: true });
  }
  const { fileSystem } = ports;
  const header = await readFileBytes(fileSystem, source.path, { maxBytes: TAR_BLOCK_BYTES });
  const isTar = isTarHeader(header, source.name);
  const compression = isTar ? null : detectCompression(header);
  const openAsZip = () =>
    openZip(ports, source, {
      ...options,
      hasZipSignature: String.fromCharCode(...header.subarray(0, 2)) === 'PK',
    });
  const openAsStream = async () =>
    openStreamArchive(ports, await getArchivePart(fileSystem, source), { ...options, compression });

  if (!isTar && compression === null) {
    return openAsZip();
  }
  if (!/\.zip$/i.test(source.name)) {
    return openAsStream();
  }
  // Either the last part of a split ZIP, or another format with the wrong extension.
  return openAsZip().catch((error: unknown) => {
    if (hasFailureCode(error, 'notArchive')) {
      return openAsStream();
    }
    throw error;
  });
}
