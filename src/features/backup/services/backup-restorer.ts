import type { BatchOptions } from '../../../lib/async';
import { readFileBytes } from '../../../lib/files';
import type { PickedFile } from '../../../ports/file-picker';
import {
  InvalidBackupError,
  MAX_BACKUP_BYTES,
  ZIP_ENTRY_NAME,
  parseBackupFile,
  type BackupFile,
} from '../domain/backup-file';
import type { BackupDependencies } from './backup-dependencies';
import { validateDataset } from './validate-dataset';

const ZIP_SIGNATURE = 'PK';
const CAUSES_BY_ZIP_STATUS = {
  passwordRequired: 'passwordRequired',
  wrongPassword: 'wrongPassword',
  tooLarge: 'tooLarge',
  entryNotFound: 'notBackup',
  invalid: 'incomplete',
} as const;

export function createBackupRestorer(dependencies: BackupDependencies) {
  const { archives, database, filePicker, fileSystem, scheduling } = dependencies;

  async function readJsonBytes(
    { path, sizeBytes }: PickedFile,
    password: string | undefined,
  ): Promise<Uint8Array> {
    if (sizeBytes > MAX_BACKUP_BYTES) {
      throw new InvalidBackupError({ cause: 'tooLarge' });
    }
    const signature = await readFileBytes(fileSystem, path, { maxBytes: ZIP_SIGNATURE.length });
    if (String.fromCharCode(...signature) !== ZIP_SIGNATURE) {
      return readFileBytes(fileSystem, path, { maxBytes: MAX_BACKUP_BYTES });
    }
    const entry = await archives.readSmallZipEntry({
      path,
      password,
      entryName: ZIP_ENTRY_NAME,
      maxBytes: MAX_BACKUP_BYTES,
    });
    if (entry.status !== 'read') {
      throw new InvalidBackupError({ cause: CAUSES_BY_ZIP_STATUS[entry.status] });
    }
    return entry.bytes;
  }

  return {
    /** Returns null when the user cancels. Providers often mislabel JSON, so any type is offered. */
    async pickBackupFile(): Promise<PickedFile | null> {
      const [file] = await filePicker.pickFiles({
        mimeTypes: ['application/json', 'application/zip', '*/*'],
        allowsMultiple: false,
      });
      return file ?? null;
    },

    /**
     * Returns the file's data, migrated and validated, without changing anything. Rejects with
     * `InvalidBackupError` or `FileSystemError`.
     */
    async readBackup(
      file: PickedFile,
      { onProgress, password }: BatchOptions & { password?: string } = {},
    ): Promise<BackupFile> {
      const backup = parseBackupFile(await readJsonBytes(file, password), database.schemaVersion);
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
      await scheduling.applyStoredResponses();
      await database.replaceDataset(backup.data, options);
      await scheduling.reconcile();
    },

    /** Returns when the last restore happened, or null when it can no longer be undone. */
    getRestoredAtMs: database.getReplacedAtMs,

    async undoRestore(): Promise<void> {
      database.undoReplacement();
      await scheduling.reconcile();
    },
  };
}
