import {
  deleteTree,
  getBaseName,
  getTemporaryName,
  isPathWithin,
  joinPath,
} from '../../../../lib/files';
import { FileSystemError } from '../../../../ports/file-system';
import { ArchiveError } from '../../domain/archive-error';
import type { EnginePorts } from './types';

/**
 * Gives `writeFiles` a hidden directory inside `outputDirectory`, from which a finished file moves
 * into place with one rename. Whatever remains in it is deleted afterwards.
 */
export async function runInStagingDirectory<Result>(
  { fileSystem, idGenerator }: EnginePorts,
  outputDirectory: string,
  writeFiles: (stagingDirectory: string) => Promise<Result>,
): Promise<Result> {
  const stagingDirectory = joinPath(outputDirectory, getTemporaryName(idGenerator.createId()));
  try {
    await fileSystem.createDirectory(stagingDirectory);
    return await writeFiles(stagingDirectory);
  } catch (error) {
    throw replaceErrorPath(error, stagingDirectory, outputDirectory);
  } finally {
    // A failed cleanup must hide neither the result nor the first error.
    await deleteTree(fileSystem, stagingDirectory).catch(() => undefined);
  }
}

/**
 * Android's document providers move a file before they rename it, so its name must also be unused
 * in the directory that it moves to.
 */
export function getStagedFilePath(stagingDirectory: string, index: number): string {
  return joinPath(stagingDirectory, `${index}${getBaseName(stagingDirectory)}`);
}

/** Makes a `FileSystemError` at or below `temporaryPath` name the path that the user knows. */
export function replaceErrorPath(error: unknown, temporaryPath: string, knownPath: string) {
  return error instanceof FileSystemError && isPathWithin(error.path, temporaryPath)
    ? new FileSystemError(error.code, knownPath, { cause: error })
    : error;
}

export async function assertFreeSpace(
  { fileSystem }: EnginePorts,
  outputDirectory: string,
  requiredBytes: number,
): Promise<void> {
  const freeBytes = await fileSystem.getFreeBytes(outputDirectory);
  if (requiredBytes > freeBytes) {
    throw new ArchiveError({ code: 'notEnoughSpace', requiredBytes, freeBytes });
  }
}
