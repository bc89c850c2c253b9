import { SplitDataWriter } from '@zip.js/zip.js/lib/zip-core-native.js';

import { concatenateBytes } from '../../../../lib/codecs';
import {
  findAvailablePath,
  getCollisionKey,
  getNextCopyName,
  joinPath,
} from '../../../../lib/files';
import type { FileSystem, FileWriter } from '../../../../ports/file-system';
import { removeArchiveSuffix } from '../../domain/archive-name';
import { listDiskNames } from '../../domain/split-parts';
import { getStagedFilePath } from './staging-directory';
import { createTaskQueue } from './task-queue';

/** zip.js emits three small chunks for each entry, and every write is a native call. */
const MIN_WRITE_BYTES = 64 * 1024;

/** Receives the bytes of a ZIP as one file, or as parts of `partSizeBytes`, in `stagingDirectory`. */
export function createZipOutput(
  fileSystem: FileSystem,
  stagingDirectory: string,
  partSizeBytes: number | undefined,
) {
  const queue = createTaskQueue();
  const partPaths: string[] = [];
  let openWriter: FileWriter | null = null;
  let pendingChunks: Uint8Array[] = [];
  let pendingBytes = 0;

  async function closePart() {
    const writer = openWriter;
    openWriter = null;
    await writer?.close();
  }

  async function flushChunks() {
    const [firstChunk, ...otherChunks] = pendingChunks;
    if (firstChunk === undefined) {
      return;
    }
    const bytes = otherChunks.length === 0 ? firstChunk : concatenateBytes(pendingChunks);
    pendingChunks = [];
    pendingBytes = 0;
    if (openWriter === null) {
      const path = getStagedFilePath(stagingDirectory, partPaths.length);
      openWriter = await fileSystem.createWriter(path);
      partPaths.push(path);
    }
    await openWriter.writeBytes(bytes);
  }

  async function writeBytes(bytes: Uint8Array) {
    pendingChunks.push(bytes);
    pendingBytes += bytes.length;
    if (pendingBytes >= MIN_WRITE_BYTES) {
      await flushChunks();
    }
  }

  function createPartStream() {
    return new WritableStream<Uint8Array>({
      write: (bytes) => queue.runTask(() => writeBytes(bytes)),
      close: () => queue.runTask(() => flushChunks().then(closePart)),
    });
  }

  async function* generatePartStreams(): AsyncGenerator<WritableStream, void> {
    while (true) {
      yield createPartStream();
    }
  }

  return {
    partPaths,
    destination:
      partSizeBytes === undefined
        ? createPartStream()
        : new SplitDataWriter(generatePartStreams(), partSizeBytes),
    /** Releases the file handle after a failure. */
    async abandonOutput() {
      await queue.close();
      await closePart().catch(() => undefined);
    },
  };
}

/** Numbers the stem until no archive has it, so that old and new parts never mix. */
async function findAvailableStem(fileSystem: FileSystem, outputDirectory: string, stem: string) {
  const usedKeys = new Set(
    (await fileSystem.listDirectory(outputDirectory))
      .filter(({ name }) => /\.(zip|z\d{2,})$/i.test(name))
      .map(({ name }) => getCollisionKey(removeArchiveSuffix(name))),
  );
  let fileName = `${stem}.zip`;
  while (usedKeys.has(getCollisionKey(removeArchiveSuffix(fileName)))) {
    fileName = getNextCopyName(fileName);
  }
  return removeArchiveSuffix(fileName);
}

/** Renames all parts into `outputDirectory`, or none, and returns their paths. */
export async function publishParts(
  fileSystem: FileSystem,
  partPaths: string[],
  { outputDirectory, fileName }: { outputDirectory: string; fileName: string },
): Promise<string[]> {
  const stem = await findAvailableStem(fileSystem, outputDirectory, removeArchiveSuffix(fileName));
  const targetPaths = /\.zip$/i.test(fileName)
    ? listDiskNames(stem, partPaths.length).map((name) => joinPath(outputDirectory, name))
    : [await findAvailablePath(fileSystem, outputDirectory, fileName)];
  const publishedPaths: string[] = [];
  try {
    for (const [index, targetPath] of targetPaths.entries()) {
      await fileSystem.renameEntry(partPaths[index] ?? '', targetPath, { overwrite: false });
      publishedPaths.push(targetPath);
    }
  } catch (error) {
    await Promise.allSettled(publishedPaths.map((path) => fileSystem.deleteEntry(path)));
    throw error;
  }
  return publishedPaths;
}
