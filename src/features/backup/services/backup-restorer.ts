import type { BatchOptions } from '../../../lib/async';
import { readFileBytes } from '../../../lib/files';
import type { PickedFile } from '../../../ports/file-picker';
import {
  InvalidBackupError,
  MAX_BACKUP_BYTES,
  parseBackupFile,
  type BackupFile,
} from '../domain/backup-file';
import type { BackupDependencies } from './backup-dependencies';
import { validateDataset } from './validate-dataset';

export function createBackupRestorer({
  database,
  filePicker,
  fileSystem,
  scheduling,
}: BackupDependencies) {
  return {
    /** Returns null when the user cancels. Providers often mislabel JSON, so any type is offered. */
    async pickBackupFile(): Promise<PickedFile | null> {
      const [file] = await filePicker.pickFiles({
        mimeTypes: ['application/json', '*/*'],
        allowsMultiple: false,
      });
      return file ?? null;
    },

    /**
     * Returns the file's data, migrated and validated, without changing anything. Rejects with
     * `InvalidBackupError` or `FileSystemError`.
     */
    async readBackup(file: PickedFile, { onProgress }: BatchOptions = {}): Promise<BackupFile> {
      if (file.sizeBytes > MAX_BACKUP_BYTES) {
        throw new InvalidBackupError({ cause: 'tooLarge' });
      }
      const bytes = await readFileBytes(fileSystem, file.path, { maxBytes: MAX_BACKUP_BYTES });
      const backup = parseBackupFile(bytes, database.schemaVersion);
      const dataset = database.migrateDataset(backup.data, backup.schemaVersion);
      const data = await validateDataset(dataset, database.backedUpDefinitions, {
        onProgress,
        onProblem(problem) {
          throw new InvalidBackupError(problem);
        },
      });
      return { ...backup, data };
    },

    /** Replaces all data with a result of `readBackup`. A rejection leaves the old data in place. */
    async restoreBackup(backup: BackupFile, options?: BatchOptions): Promise<void> {
      await scheduling.reconcile();
      await database.replaceDataset(backup.data, options);
      await scheduling.restartSchedules();
    },

    /** Returns when the last restore happened, or null when it can no longer be undone. */
    getRestoredAtMs: database.getReplacedAtMs,

    async undoRestore(): Promise<void> {
      database.undoReplacement();
      await scheduling.restartSchedules();
    },
  };
}
