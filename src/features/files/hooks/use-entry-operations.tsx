import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  ZERO_TOTALS,
  type FileProgress,
  type FileTotals,
  type OperationReport,
} from '../../../lib/files';
import type { FileEntry } from '../../../ports/file-system';
import { useShowToast } from '../../../ui';
import { getCountOptions } from '../../../ui/files/count-options';
import { FileProgressPanel } from '../../../ui/files/file-progress-panel';
import { useConflictDialog } from '../../../ui/files/use-conflict-dialog';
import { useDescribeFileError } from '../../../ui/files/use-describe-file-error';
import { useFileOperation, type OperationContext } from '../../../ui/files/use-file-operation';
import { DeleteDialog } from '../components/delete-dialog';
import { DestinationSheet } from '../components/destination-sheet';
import { FailuresSheet } from '../components/failures-sheet';
import { NameSheet } from '../components/name-sheet';
import type { TransferMode } from '../services/transfer-entries';
import { useFilesService } from './use-files-service';

type Action = TransferMode | 'delete';

type Overlay =
  | { kind: 'destination'; mode: TransferMode; entries: FileEntry[] }
  | { kind: 'delete'; entries: FileEntry[]; total: FileTotals }
  | { kind: 'name'; entry: FileEntry | null }
  | { kind: 'failures'; action: Action; report: OperationReport };

const INITIAL_PROGRESS: FileProgress = { processed: ZERO_TOTALS, total: ZERO_TOTALS };

/** The actions that change files. Render `overlays` in the screen and `progressPanel` as its footer. */
export function useEntryOperations(directoryPath: string, onFilesChanged: () => void) {
  const { t } = useTranslation('files');
  const files = useFilesService();
  const showToast = useShowToast();
  const describeError = useDescribeFileError();
  const { createResolver, conflictDialog } = useConflictDialog();
  const { progress, runOperation, cancelOperation } = useFileOperation<FileProgress>();
  const [runningAction, setRunningAction] = useState<Action>('copy');
  const [overlay, setOverlay] = useState<Overlay | null>(null);
  const closeOverlay = () => setOverlay(null);

  async function runAction(
    action: Action,
    operation: (context: OperationContext<FileProgress>) => Promise<OperationReport>,
  ) {
    closeOverlay();
    setRunningAction(action);
    const outcome = await runOperation(INITIAL_PROGRESS, operation);
    onFilesChanged();
    if (outcome.status === 'failed') {
      showToast({ icon: CircleAlert, message: describeError(outcome.error) });
    } else if (outcome.status === 'completed') {
      showReport(action, outcome.value);
    }
  }

  function showReport(action: Action, report: OperationReport) {
    const count = report.completed.fileCount;
    if (report.failures.length > 0) {
      setOverlay({ kind: 'failures', action, report });
    } else if (report.isCancelled) {
      showToast({ icon: CircleAlert, message: t('result.cancelled') });
    } else if (action === 'delete') {
      showToast({ icon: Trash, message: t('result.deleted') });
    } else {
      showToast({
        message:
          count === 0 ? t('result.unchanged') : t(`result.${action}`, getCountOptions(count)),
      });
    }
  }

  async function confirmDeletion(entries: FileEntry[]) {
    const outcome = await runOperation(INITIAL_PROGRESS, ({ signal }) =>
      files.measureEntries(entries, signal),
    );
    if (outcome.status === 'completed') {
      setOverlay({ kind: 'delete', entries, total: outcome.value });
    } else if (outcome.status === 'failed') {
      showToast({ icon: CircleAlert, message: describeError(outcome.error) });
    }
  }

  function startTransfer(mode: TransferMode, entries: FileEntry[], targetDirectory: string) {
    const request = { mode, entries, targetDirectory, resolveConflict: createResolver() };
    return runAction(mode, (context) => files.transferEntries({ ...request, ...context }));
  }

  const overlays = (
    <>
      {overlay?.kind === 'destination' && (
        <DestinationSheet
          {...overlay}
          initialPath={directoryPath}
          onChoose={(path) => startTransfer(overlay.mode, overlay.entries, path)}
          onDirectoryCreated={onFilesChanged}
          onClose={closeOverlay}
        />
      )}
      {overlay?.kind === 'delete' && (
        <DeleteDialog
          {...overlay}
          onConfirm={() =>
            runAction('delete', (context) => files.deleteEntries({ ...overlay, ...context }))
          }
          onCancel={closeOverlay}
        />
      )}
      {overlay?.kind === 'name' && (
        <NameSheet
          entry={overlay.entry}
          directoryPath={directoryPath}
          onSaved={onFilesChanged}
          onClose={closeOverlay}
        />
      )}
      {overlay?.kind === 'failures' && <FailuresSheet {...overlay} onClose={closeOverlay} />}
      {conflictDialog}
    </>
  );

  return {
    overlays,
    progressPanel: progress && (
      <FileProgressPanel
        action={runningAction}
        progress={progress}
        tint="files"
        onCancel={cancelOperation}
      />
    ),
    confirmDeletion,
    chooseDestination: (mode: TransferMode, entries: FileEntry[]) =>
      setOverlay({ kind: 'destination', mode, entries }),
    /** Null asks for the name of a new directory. */
    askForName: (entry: FileEntry | null) => setOverlay({ kind: 'name', entry }),
  };
}
