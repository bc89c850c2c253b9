import { createTimeSlicer } from '../../../../lib/async/time-slicer';
import type { ByteChunks } from '../../../../lib/codecs';
import { ArchiveError } from '../../domain/archive-error';
import {
  addRecord,
  MAX_ENTRY_COUNT,
  type ArchiveEntry,
  type ArchiveListing,
} from '../../domain/archive-listing';
import type { StreamCompression } from '../../domain/detect-format';
import type { ArchivePart } from './find-zip-parts';
import { runReadSession, type ReadFileRange } from './read-session';
import { readStreamRecords, type StreamRecord } from './read-stream-records';
import { translateReadError } from './translate-error';
import type { EnginePorts, OpenedArchive, OperationOptions, WriteBytes } from './types';

async function countBytes(chunks: ByteChunks): Promise<number> {
  let byteCount = 0;
  for await (const chunk of chunks) {
    byteCount += chunk.length;
  }
  return byteCount;
}

/** Opens a TAR, a compressed TAR or one compressed file. None has an index, so it reads it all. */
export async function openStreamArchive(
  { fileSystem, codecs }: EnginePorts,
  file: ArchivePart,
  { compression, ...openOptions }: OperationOptions & { compression: StreamCompression | null },
): Promise<OpenedArchive> {
  const createChangeError = () => new ArchiveError({ code: 'sourceChanged', fileName: file.name });

  async function* readFileChunks(readFileRange: ReadFileRange, { onProgress }: OperationOptions) {
    const totalBytes = file.sizeBytes;
    for (let offset = 0; offset < totalBytes; offset += codecs.chunkSizeBytes) {
      onProgress?.({ completedCount: 0, totalCount: 0, completedBytes: offset, totalBytes });
      yield await readFileRange(file.path, offset, codecs.chunkSizeBytes);
    }
  }

  /** Makes each step of `values` cancellable, since a few input bytes can expand enormously. */
  async function* guardReads<Value>(values: AsyncIterable<Value>, signal?: AbortSignal) {
    const yieldIfDue = createTimeSlicer();
    try {
      for await (const value of values) {
        signal?.throwIfAborted();
        yield value;
        await yieldIfDue();
      }
    } catch (error) {
      throw translateReadError(error, { fileName: file.name, signal });
    }
  }

  function visitRecords(
    options: OperationOptions,
    visit: (record: StreamRecord, index: number) => Promise<void>,
  ) {
    const { signal } = options;
    return runReadSession(fileSystem, signal, async (readFileRange) => {
      const fileChunks = readFileChunks(readFileRange, options);
      const chunks = compression ? codecs.decompressStream(compression, fileChunks) : fileChunks;
      const records = readStreamRecords(guardReads(chunks, signal), file.name);
      let index = 0;
      for await (const { header, contents } of guardReads(records, signal)) {
        await visit({ header, contents: guardReads(contents, signal) }, index);
        index += 1;
      }
    });
  }

  async function copyContents(entry: ArchiveEntry, contents: ByteChunks, writeBytes: WriteBytes) {
    let copiedBytes = 0;
    for await (const chunk of contents) {
      copiedBytes += chunk.length;
      if (copiedBytes > entry.sizeBytes) {
        throw createChangeError();
      }
      await writeBytes(chunk);
    }
    if (copiedBytes < entry.sizeBytes) {
      throw createChangeError();
    }
  }

  const listing: ArchiveListing = { entries: [], rejectedEntries: [] };
  const declaredPaths: string[] = [];
  await visitRecords(openOptions, async ({ header, contents }, index) => {
    if (index >= MAX_ENTRY_COUNT) {
      throw new ArchiveError({ code: 'tooManyEntries' });
    }
    const sizeBytes = header.sizeBytes ?? (await countBytes(contents));
    addRecord(listing, { ...header, index, sizeBytes, encryption: null });
    declaredPaths.push(header.path);
  });

  return {
    ...listing,
    name: file.name,
    format: 'stream',
    hasLegacyNames: false,
    async readEntries(entries, { signal }, visit) {
      const files = entries.filter(({ kind }) => kind === 'file');
      const unreadEntryByIndex = new Map(files.map((entry) => [entry.index, entry]));
      await visitRecords({ signal }, async ({ header, contents }, index) => {
        if (header.path !== declaredPaths[index]) {
          throw createChangeError();
        }
        const entry = unreadEntryByIndex.get(index);
        if (entry !== undefined) {
          await visit(entry, (writeBytes) => copyContents(entry, contents, writeBytes));
          unreadEntryByIndex.delete(index);
        }
      });
      if (unreadEntryByIndex.size > 0) {
        throw createChangeError();
      }
    },
    verifyPassword: async () => undefined,
  };
}
