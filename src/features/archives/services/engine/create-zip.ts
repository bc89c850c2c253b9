import { ZipWriter } from '@zip.js/zip.js/lib/zip-core-native.js';

import { runPipelined, splitIntoBatches, waitForAll } from '../../../../lib/async';
import { createTimeSlicer } from '../../../../lib/async/time-slicer';
import { joinPath } from '../../../../lib/files';
import { summarizeFiles, type NamedFile } from '../../domain/archive-listing';
import { MIN_PART_SIZE_BYTES } from '../../domain/split-parts';
import { listZipInputs, type ZipInput } from '../list-zip-inputs';
import {
  assertSourceUnchanged,
  prepareEntry,
  type AddEntry,
  type EntryOptions,
} from './prepare-zip-entry';
import {
  deleteAbandonedStaging,
  replaceErrorPath,
  runInStagingDirectory,
} from './staging-directory';
import { findOwnError } from './translate-error';
import type { EnginePorts, OperationOptions } from './types';
import { createZipOutput, publishParts } from './zip-output';

/** Bounds the files that are open together. Their native calls overlap within a batch. */
const MAX_BATCH_LENGTH = 16;

export interface CreateZipOptions extends EntryOptions, OperationOptions {
  /** Files and directories. Each `name` becomes an entry name. */
  sources: NamedFile[];
  outputDirectory: string;
  /** With its extension. It gets a number when it is taken; nothing is ever replaced. */
  fileName: string;
  /** Splits the ZIP into `.z01`, `.z02`, ... and `.zip`. */
  partSizeBytes?: number;
}

export interface CreatedZip {
  /** The file to open, which is the last of `partPaths`. */
  path: string;
  partPaths: string[];
}

async function writeEntries(
  ports: EnginePorts,
  zipWriter: ZipWriter<unknown>,
  inputs: ZipInput[],
  options: CreateZipOptions,
): Promise<void> {
  const { fileCount: totalCount, sizeBytes: totalBytes } = summarizeFiles(inputs);
  const progress = { completedCount: 0, totalCount, completedBytes: 0, totalBytes };
  const yieldIfDue = createTimeSlicer();

  async function addEntries(entries: { input: ZipInput; addEntry: AddEntry }[]) {
    for (const { input, addEntry } of entries) {
      await yieldIfDue();
      options.signal?.throwIfAborted();
      await addEntry(zipWriter, (fraction) => {
        const completedBytes = progress.completedBytes + Math.round(fraction * input.sizeBytes);
        options.onProgress?.({ ...progress, completedBytes });
      });
      if (input.kind === 'file') {
        progress.completedCount += 1;
        progress.completedBytes += input.sizeBytes;
        options.onProgress?.({ ...progress });
      }
    }
    const files = entries.filter(({ input }) => input.kind === 'file');
    await waitForAll(files.map(({ input }) => assertSourceUnchanged(ports, input)));
  }

  const limits = { maxLength: MAX_BATCH_LENGTH, maxBytes: ports.codecs.chunkSizeBytes };
  const batches = splitIntoBatches(inputs, limits, ({ sizeBytes }) => sizeBytes);
  await runPipelined(batches, async (batch) => {
    const entries = await waitForAll(
      batch.map(async (input) => ({ input, addEntry: await prepareEntry(ports, input, options) })),
    );
    return () => addEntries(entries);
  });
}

/** Writes the whole ZIP, or nothing. */
export async function createZip(
  ports: EnginePorts,
  options: CreateZipOptions,
): Promise<CreatedZip> {
  const { fileSystem } = ports;
  const { outputDirectory, fileName, partSizeBytes, signal } = options;
  if (partSizeBytes !== undefined && !(partSizeBytes >= MIN_PART_SIZE_BYTES)) {
    throw new RangeError(
      `partSizeBytes must be at least ${MIN_PART_SIZE_BYTES}, received ${partSizeBytes}`,
    );
  }
  if (partSizeBytes !== undefined && !/\.zip$/i.test(fileName)) {
    throw new RangeError(`fileName of a split ZIP must end in .zip, received "${fileName}"`);
  }
  await deleteAbandonedStaging(ports, outputDirectory);
  const inputs = await listZipInputs(fileSystem, options.sources, signal);

  return runInStagingDirectory(ports, outputDirectory, async (stagingDirectory) => {
    const output = createZipOutput(fileSystem, stagingDirectory, partSizeBytes);
    try {
      const zipWriter = new ZipWriter(output.destination);
      await writeEntries(ports, zipWriter, inputs, options);
      await zipWriter.close();
      signal?.throwIfAborted();
      const partPaths = await publishParts(fileSystem, output.partPaths, options);
      return { path: partPaths.at(-1) ?? '', partPaths };
    } catch (error) {
      await output.abandonOutput();
      const targetPath = joinPath(outputDirectory, fileName);
      throw replaceErrorPath(findOwnError(error, signal) ?? error, stagingDirectory, targetPath);
    }
  });
}
