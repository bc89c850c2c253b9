import { useState } from 'react';

import { useConflictDialog } from '../../../ui/files/use-conflict-dialog';
import { useFileOperation, type OperationContext } from '../../../ui/files/use-file-operation';
import { hasFailureCode } from '../domain/archive-error';
import type { ArchiveEntry } from '../domain/archive-listing';
import { getPreviewKind, type EntryPreview } from '../domain/preview';
import type { ExtractionResult } from '../services/engine/extract-archive';
import { NO_PROGRESS, type ArchiveProgress, type OpenedArchive } from '../services/engine/types';
import { useArchivePassword } from './use-archive-password';
import { useArchivesService } from './use-archives-service';

export type ActionOutcome =
  | { kind: 'previewed'; entry: ArchiveEntry; preview: EntryPreview }
  | { kind: 'extracted'; result: ExtractionResult; outputDirectory: string }
  | { kind: 'failed'; action: ActionName; error: unknown };

type ActionName = 'preview' | 'extract';

/** Previews and extracts, one operation at a time, asking for a password and about conflicts. */
export function useArchiveActions(archive: OpenedArchive) {
  const archives = useArchivesService();
  const passwordPrompt = useArchivePassword(archive);
  const { createResolver, conflictDialog } = useConflictDialog();
  const { progress, runOperation, cancelOperation } = useFileOperation<ArchiveProgress>();
  const [runningAction, setRunningAction] = useState<ActionName>('extract');
  const [outcome, setOutcome] = useState<ActionOutcome | null>(null);

  async function runAction(
    action: ActionName,
    operation: (context: OperationContext<ArchiveProgress>) => Promise<ActionOutcome>,
  ): Promise<'wrongPassword' | void> {
    setOutcome(null);
    setRunningAction(action);
    const result = await runOperation(NO_PROGRESS, operation);
    if (result.status === 'completed') {
      setOutcome(result.value);
    } else if (result.status === 'failed' && !hasFailureCode(result.error, 'cancelled')) {
      if (hasFailureCode(result.error, 'wrongPassword')) {
        return 'wrongPassword';
      }
      setOutcome({ kind: 'failed', action, error: result.error });
    }
  }

  function previewEntry(entry: ArchiveEntry) {
    const readEntries = getPreviewKind(entry) === null ? [] : [entry];
    return passwordPrompt.runWithPassword(readEntries, (password) =>
      runAction('preview', async (context) => {
        const preview = await archives.readPreview(archive, entry, { ...context, password });
        return { kind: 'previewed', entry, preview };
      }),
    );
  }

  /** Extracts the whole archive when `entries` is omitted. */
  function extractEntries(entries?: ArchiveEntry[]) {
    // A second password attempt keeps the directory that was already chosen.
    let outputDirectory: string | null = null;
    setOutcome(null);
    return passwordPrompt.runWithPassword(entries ?? archive.entries, async (password) => {
      try {
        outputDirectory ??= await archives.pickDirectory();
      } catch (error) {
        setOutcome({ kind: 'failed', action: 'extract', error });
      }
      if (outputDirectory === null) {
        return undefined;
      }
      const options = { entries, password, outputDirectory, resolveConflict: createResolver() };
      return runAction('extract', async (context) => {
        const result = await archives.extractArchive(archive, { ...context, ...options });
        return { kind: 'extracted', result, outputDirectory: options.outputDirectory };
      });
    });
  }

  return {
    passwordPrompt,
    conflictDialog,
    running: progress && { action: runningAction, progress },
    outcome,
    previewEntry,
    extractEntries,
    cancelOperation,
    dismissOutcome: () => setOutcome(null),
  };
}
