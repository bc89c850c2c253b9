import { ERR_BAD_FORMAT, ERR_EOCDR_NOT_FOUND } from '@zip.js/zip.js/lib/zip-core-native.js';

import { runPipelined, splitIntoBatches } from '../../../../lib/async';
import { ArchiveError, type ArchiveFailure } from '../../domain/archive-error';
import type { ArchiveEntry, ArchiveSource, NameEncoding } from '../../domain/archive-listing';
import { createZipJsReader } from './configure-zip-js';
import { findZipParts } from './find-zip-parts';
import { listZip } from './list-zip';
import { runReadSession, type ReadFileRange } from './read-session';
import { decodeZipBatch, getBatchedBytes, readZipBatch, type ZipFile } from './read-zip-batch';
import { copyZipEntry, verifyZipPassword } from './read-zip-entry';
import { createTaskQueue } from './task-queue';
import { hasErrorMessage, translateReadError } from './translate-error';
import type { EnginePorts, OpenedArchive, OperationOptions } from './types';

/** Covers the headers and data of many small entries, each of which takes three reads. */
const READ_AHEAD_BYTES = 256 * 1024;
const MAX_BATCH_LENGTH = 64;

export interface OpenOptions extends OperationOptions {
  nameEncoding: NameEncoding;
}

/** `hasZipSignature` tells a truncated ZIP from a file that is no archive. */
export async function openZip(
  { fileSystem, codecs }: EnginePorts,
  source: ArchiveSource,
  options: OpenOptions & { hasZipSignature: boolean },
): Promise<OpenedArchive> {
  // The entries of zip.js keep their readers, while each call below has its own file handle.
  let readFileRange: ReadFileRange;
  const sessionQueue = createTaskQueue();
  function runSession<Result>(signal: AbortSignal | undefined, runReads: () => Promise<Result>) {
    return sessionQueue.runTask(() =>
      runReadSession(
        fileSystem,
        signal,
        (sessionReadFileRange) => {
          readFileRange = sessionReadFileRange;
          return runReads();
        },
        { readAheadBytes: READ_AHEAD_BYTES },
      ),
    );
  }

  const { reader, listing, zipEntries, hasLegacyNames } = await runSession(
    options.signal,
    async () => {
      const { parts, nextVolumeName } = await findZipParts(fileSystem, source, readFileRange);
      const partReaders = parts.map(({ path, sizeBytes }) =>
        createZipJsReader(sizeBytes, (offset, byteCount) => readFileRange(path, offset, byteCount)),
      );
      return listZip(partReaders, options).catch((error: unknown) => {
        const lacksEndRecord = hasErrorMessage(error, ERR_EOCDR_NOT_FOUND, ERR_BAD_FORMAT);
        if (lacksEndRecord && (nextVolumeName !== undefined || !options.hasZipSignature)) {
          const failure: ArchiveFailure = nextVolumeName
            ? { code: 'missingPart', fileName: nextVolumeName }
            : { code: 'notArchive' };
          throw new ArchiveError(failure, { cause: error });
        }
        throw translateReadError(error, { fileName: source.name, signal: options.signal });
      });
    },
  );

  function getZipEntry({ index }: ArchiveEntry) {
    const zipEntry = zipEntries[index];
    if (zipEntry === undefined || zipEntry.directory) {
      throw new RangeError(`index must be that of a file in "${source.name}", received ${index}`);
    }
    return zipEntry;
  }

  const readEntries: OpenedArchive['readEntries'] = (entries, readOptions, visit, visitBatch) => {
    const limits = { maxLength: MAX_BATCH_LENGTH, maxBytes: codecs.chunkSizeBytes };

    async function visitStreams(files: ZipFile[]) {
      for (const { entry, zipEntry } of files) {
        await visit(entry, (writeBytes) => copyZipEntry(zipEntry, entry, readOptions, writeBytes));
      }
    }

    async function prepareBatch(files: ZipFile[]) {
      if (!visitBatch || files.some((file) => getBatchedBytes(file) > limits.maxBytes)) {
        return () => visitStreams(files);
      }
      const rawFiles = await readZipBatch(reader, files, readOptions.signal);
      return async () => visitBatch(await decodeZipBatch(codecs, rawFiles));
    }

    return runSession(readOptions.signal, () => {
      const files = entries
        .filter(({ kind }) => kind === 'file')
        .map((entry) => ({ entry, zipEntry: getZipEntry(entry) }));
      return runPipelined(splitIntoBatches(files, limits, getBatchedBytes), prepareBatch);
    });
  };

  return {
    ...listing,
    name: source.name,
    format: 'zip',
    hasLegacyNames,
    readEntries,
    async verifyPassword(entries, readOptions) {
      const entry = entries.find(({ encryption }) => encryption !== null);
      if (entry !== undefined) {
        await runSession(readOptions.signal, () =>
          verifyZipPassword(getZipEntry(entry), entry, readOptions),
        );
      }
    },
  };
}
