import type { BackupDependencies } from './backup-dependencies';
import { createBackupRestorer } from './backup-restorer';
import { createBackupWriter } from './backup-writer';

export type BackupService = ReturnType<typeof createBackupService>;

export function createBackupService(dependencies: BackupDependencies) {
  return { ...createBackupWriter(dependencies), ...createBackupRestorer(dependencies) };
}
