import type { BatchOptions } from '../../../lib/async';
import { getLocalDate } from '../../../lib/calendar';
import { createDirectories, deleteTree, joinPath, writeFileBytes } from '../../../lib/files';
import { serializeBackupFile } from '../domain/backup-file';
import type { BackupDependencies } from './backup-dependencies';
import { lastBackupDefinition, type LastBackup } from './backup-storage';
import { validateDataset } from './validate-dataset';

const JSON_MIME_TYPE = 'application/json';

interface BackupRequest extends BatchOptions {
  destination: LastBackup['destination'];
}

export function createBackupWriter(dependencies: BackupDependencies) {
  const { clock, database, filePicker, fileSharer, fileSystem, idGenerator, scheduling } =
    dependencies;
  const lastBackup = database.getOptionalDocument(lastBackupDefinition);
  const outputDirectory = joinPath(fileSystem.cacheDirectory, 'backup');

  /** Leaves out rows that a restore would refuse, such as the alerts of a quarantined task. */
  async function createBackupBytes({ onProgress }: BatchOptions) {
    // Reconciliation applies the notification actions that iOS stored while the app was closed.
    await scheduling.reconcile();
    let omittedRowCount = 0;
    const data = await validateDataset(database.exportDataset(), database.backedUpDefinitions, {
      onProgress,
      onProblem: () => (omittedRowCount += 1),
    });
    const createdAt = new Date(clock.getNowMs()).toISOString();
    const bytes = serializeBackupFile({ schemaVersion: database.schemaVersion, createdAt, data });
    return { bytes, createdAt, omittedRowCount };
  }

  async function sendFile(path: string, { destination }: BackupRequest): Promise<boolean> {
    if (destination === 'share') {
      // The receiving app reads the file later, so it stays until the next backup.
      await fileSharer.shareFiles([path], { mimeType: JSON_MIME_TYPE });
      return true;
    }
    try {
      return await filePicker.exportFile({ path, mimeType: JSON_MIME_TYPE });
    } finally {
      await deleteTree(fileSystem, outputDirectory);
    }
  }

  return {
    lastBackup,

    /** Returns null when the user cancels. Rejects with `InvalidBackupError` or `FileSystemError`. */
    async createBackup(request: BackupRequest): Promise<{ omittedRowCount: number } | null> {
      const { bytes, createdAt, omittedRowCount } = await createBackupBytes(request);
      const today = getLocalDate(clock.getNowMs(), clock.getTimeZone());
      const path = joinPath(outputDirectory, `reminders-toolbox-${today}.json`);
      await deleteTree(fileSystem, outputDirectory);
      await createDirectories(fileSystem, outputDirectory);
      await writeFileBytes(fileSystem, path, bytes, {
        uniqueId: idGenerator.createId(),
        overwrite: false,
      });
      if (!(await sendFile(path, request))) {
        return null;
      }
      lastBackup.setValue({ at: createdAt, destination: request.destination });
      return { omittedRowCount };
    },
  };
}
