import {
  deleteTree,
  getBaseName,
  getTemporaryName,
  isPathWithin,
  isTemporaryName,
  joinPath,
} from '../../../../lib/files';
import { FileSystemError } from '../../../../ports/file-system';
import { ArchiveError } from '../../domain/archive-error';
import type { EnginePorts } from './types';

/** The staging directories of the operations that this process is running. */
const activeStagingNames = new Set<string>();

function getStagingParent({ fileSystem, stagesInCache }: EnginePorts, outputDirectory: string) {
  return stagesInCache ? fileSystem.cacheDirectory : outputDirectory;
}

/** Deletes the staging directories that a killed process left. A failure is not reported. */
export async function deleteAbandonedStaging(ports: EnginePorts, outputDirectory: string) {
  const { fileSystem } = ports;
  const parentDirectory = getStagingParent(ports, outputDirectory);
  const entries = await fileSystem.listDirectory(parentDirectory).catch(() => []);
  for (const { kind, name, path } of entries) {
    if (kind === 'directory' && isTemporaryName(name) && !activeStagingNames.has(name)) {
      await deleteTree(fileSystem, path).catch(() => undefined);
    }
  }
}

/**
 * Gives `writeFiles` a hidden directory, from which a finished file moves into `outputDirectory`
 * with one rename. Whatever remains in it is deleted afterwards.
 */
export async function runInStagingDirectory<Result>(
  ports: EnginePorts,
  outputDirectory: string,
  writeFiles: (stagingDirectory: string) => Promise<Result>,
): Promise<Result> {
  const { fileSystem, idGenerator } = ports;
  const stagingName = getTemporaryName(idGenerator.createId());
  const stagingDirectory = joinPath(getStagingParent(ports, outputDirectory), stagingName);
  activeStagingNames.add(stagingName);
  try {
    await fileSystem.createDirectory(stagingDirectory);
    return await writeFiles(stagingDirectory);
  } catch (error) {
    throw replaceErrorPath(error, stagingDirectory, outputDirectory);
  } finally {
    // A failed cleanup must hide neither the result nor the first error.
    await deleteTree(fileSystem, stagingDirectory).catch(() => undefined);
    activeStagingNames.delete(stagingName);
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
