import { createContext } from 'react';

import { useRequiredContext } from '../../../ui/hooks';
import type { BackupService } from '../services/backup-service';

export const BackupContext = createContext<BackupService | null>(null);

export function useBackupService(): BackupService {
  return useRequiredContext(BackupContext, 'BackupContext');
}
