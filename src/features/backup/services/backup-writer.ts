import type { BatchOptions } from '../../../lib/async';
import { getLocalDate } from '../../../lib/calendar';
import { createDirectories, deleteTree, joinPath, writeFileBytes } from '../../../lib/files';
import { ZIP_ENTRY_NAME, serializeBackupFile } from '../domain/backup-file';
import type { BackupDependencies } from './backup-dependencies';
import { lastBackupDefinition, type LastBackup } from './backup-storage';
import { validateDataset } from './validate-dataset';

interface BackupRequest extends BatchOptions {
  destination: LastBackup['destination'];
  /** Puts the file in an AES-256 ZIP. */
  password?: string;
}

export function createBackupWriter(dependencies: BackupDependencies) {
  const { clock, database, filePicker, fileSharer, fileSystem, idGenerator, scheduling } =
    dependencies;
  const lastBackup = database.getOptionalDocument(lastBackupDefinition);
  const outputDirectory = joinPath(fileSystem.cacheDirectory, 'backup');

  /** Leaves out rows that a restore would refuse, such as the alerts of a quarantined task. */
  async function createBackupBytes({ onProgress }: BatchOptions) {
    await scheduling.applyStoredResponses();
    let omittedRowCount = 0;
    const data = await validateDataset(database.exportDataset(), database.backedUpDefinitions, {
      onProgress,
      onProblem: () => (omittedRowCount += 1),
    });
    const createdAt = new Date(clock.getNowMs()).toISOString();
    const bytes = serializeBackupFile({ schemaVersion: database.schemaVersion, createdAt, data });
    return { bytes, createdAt, omittedRowCount };
  }

  /** Returns the path of the only file in `outputDirectory`. */
  async function writeBackupFile(bytes: Uint8Array, { password }: BackupRequest): Promise<string> {
    const fileStem = `reminders-toolbox-${getLocalDate(clock.getNowMs(), clock.getTimeZone())}`;
    const jsonPath = joinPath(outputDirectory, `${fileStem}.json`);
    await deleteTree(fileSystem, outputDirectory);
    await createDirectories(fileSystem, outputDirectory);
    await writeFileBytes(fileSystem, jsonPath, bytes, {
      uniqueId: idGenerator.createId(),
      overwrite: false,
    });
    if (password === undefined) {
      return jsonPath;
    }
    try {
      const sources = [{ path: jsonPath, name: ZIP_ENTRY_NAME }];
      const zip = await dependencies.archives.createZip({
        sources,
        outputDirectory,
        fileName: `${fileStem}.zip`,
        password,
      });
      return zip.path;
    } finally {
      await fileSystem.deleteEntry(jsonPath);
    }
  }

  async function sendFile(
    path: string,
    { destination, password }: BackupRequest,
  ): Promise<boolean> {
    const mimeType = password === undefined ? 'application/json' : 'application/zip';
    if (destination === 'share') {
      // The receiving app reads the file later, so it stays until the next backup.
      await fileSharer.shareFiles([path], { mimeType });
      return true;
    }
    try {
      return await filePicker.exportFile({ path, mimeType });
    } finally {
      await deleteTree(fileSystem, outputDirectory);
    }
  }

  return {
    lastBackup,

    /** Returns null when the user cancels. Rejects with `InvalidBackupError` or `FileSystemError`. */
    async createBackup(request: BackupRequest): Promise<{ omittedRowCount: number } | null> {
      const { bytes, createdAt, omittedRowCount } = await createBackupBytes(request);
      if (!(await sendFile(await writeBackupFile(bytes, request), request))) {
        return null;
      }
      lastBackup.setValue({ at: createdAt, destination: request.destination });
      return { omittedRowCount };
    },
  };
}
