import { ar } from './messages/ar';
import { en } from './messages/en';

export { InvalidBackupError, type BackupFile } from './domain/backup-file';
export * from './hooks/use-backup-service';
export { createBackupService } from './services/backup-service';
export { backupStorage } from './services/backup-storage';

export const backupMessages = { en, ar };
