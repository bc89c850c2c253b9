import { useState } from 'react';

import { useFileOperation } from '../../../ui/files/use-file-operation';
import type { ScanResult } from '../domain/scan-result';
import type { ScanProgress } from '../services/scan-storage';
import { useCleanerService } from './use-cleaner-service';

const INITIAL_PROGRESS: ScanProgress = { phase: 'listing', fileCount: 0, fraction: 0 };

/** `progress` is null while no scan runs. */
export function useStorageScan(onScanned: (result: ScanResult) => void) {
  const cleaner = useCleanerService();
  const { progress, runOperation, cancelOperation } = useFileOperation<ScanProgress>();
  const [hasFailed, setHasFailed] = useState(false);

  async function startScan() {
    const outcome = await runOperation(INITIAL_PROGRESS, cleaner.scanStorage);
    setHasFailed(outcome.status === 'failed');
    if (outcome.status === 'completed') {
      onScanned(outcome.value);
    }
  }

  return { progress, hasFailed, startScan, cancelScan: cancelOperation };
}
