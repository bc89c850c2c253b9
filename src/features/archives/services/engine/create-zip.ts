import { ZipWriter } from '@zip.js/zip.js/lib/zip-core-native.js';

import { joinPath } from '../../../../lib/files';
import { summarizeFiles, type NamedFile } from '../../domain/archive-listing';
import { MIN_PART_SIZE_BYTES } from '../../domain/split-parts';
import { listZipInputs, type ZipInput } from '../list-zip-inputs';
import { addZipFile, type EntryOptions } from './add-zip-file';
import { runReadSession } from './read-session';
import { replaceErrorPath, runInStagingDirectory } from './staging-directory';
import { findOwnError } from './translate-error';
import type { EnginePorts, OperationOptions } from './types';
import { createZipOutput, publishParts } from './zip-output';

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

function writeEntries(
  ports: EnginePorts,
  zipWriter: ZipWriter<unknown>,
  inputs: ZipInput[],
  options: CreateZipOptions,
): Promise<void> {
  const { fileCount: totalCount, sizeBytes: totalBytes } = summarizeFiles(inputs);
  const progress = { completedCount: 0, totalCount, completedBytes: 0, totalBytes };
  return runReadSession(ports.fileSystem, options.signal, async (readFileRange) => {
    for (const input of inputs) {
      options.signal?.throwIfAborted();
      if (input.kind === 'directory') {
        const lastModDate = new Date(input.modifiedAtMs);
        await zipWriter.add(`${input.entryName}/`, undefined, { directory: true, lastModDate });
        continue;
      }
      const onRead = (fraction: number) => {
        const completedBytes = progress.completedBytes + Math.round(fraction * input.sizeBytes);
        options.onProgress?.({ ...progress, completedBytes });
      };
      await addZipFile(ports, zipWriter, input, { ...options, readFileRange, onRead });
      progress.completedCount += 1;
      progress.completedBytes += input.sizeBytes;
      options.onProgress?.({ ...progress });
    }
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
