import { createEmitter } from '../../../lib/events';
import type { InstalledApp } from '../../../lib/packages/installed-app';
import type { ExportOptions, ExportResult } from './export-apk';

export type Extraction =
  /** Also the state of a queued extraction, whose `percent` is 0. */
  | { status: 'running'; percent: number; controller: AbortController }
  | Extract<ExportResult, { status: 'exported' }>;

type ExportPackage = (packageName: string, options: ExportOptions) => Promise<ExportResult>;

/** Runs one export at a time, so that each sees the free space and names that the last one left. */
export function createExtractionQueue(exportPackage: ExportPackage) {
  const extractions = new Map<string, Extraction>();
  const emitter = createEmitter();
  let lastExport: Promise<unknown> = Promise.resolve();

  function setExtraction(packageName: string, extraction: Extraction | undefined): void {
    if (extraction === undefined) {
      extractions.delete(packageName);
    } else {
      extractions.set(packageName, extraction);
    }
    emitter.notifyListeners();
  }

  /** An extraction of an earlier version of `app` does not count. */
  function getExtraction(app: InstalledApp): Extraction | undefined {
    const extraction = extractions.get(app.packageName);
    const isOutdated =
      extraction?.status === 'exported' && extraction.updatedAtMs < app.updatedAtMs;
    return isOutdated ? undefined : extraction;
  }

  async function runExport(
    packageName: string,
    controller: AbortController,
  ): Promise<ExportResult> {
    const { signal } = controller;
    if (signal.aborted) {
      return { status: 'cancelled' };
    }
    let lastPercent = 0;
    function reportProgress(fraction: number) {
      const percent = Math.floor(fraction * 100);
      if (percent !== lastPercent && !signal.aborted) {
        lastPercent = percent;
        setExtraction(packageName, { status: 'running', percent, controller });
      }
    }
    const result = await exportPackage(packageName, { signal, onProgress: reportProgress }).catch(
      (): ExportResult => ({ status: 'failed', reason: 'unreadable' }),
    );
    // After a cancellation, the entry may already belong to a new extraction of the same app.
    if (signal.aborted) {
      return { status: 'cancelled' };
    }
    setExtraction(packageName, result.status === 'exported' ? result : undefined);
    return result;
  }

  /** Returns null when the app is already queued or being extracted. */
  function enqueueExport({ packageName }: InstalledApp): Promise<ExportResult> | null {
    if (extractions.get(packageName)?.status === 'running') {
      return null;
    }
    const controller = new AbortController();
    setExtraction(packageName, { status: 'running', percent: 0, controller });
    const result = lastExport.then(() => runExport(packageName, controller));
    lastExport = result;
    return result;
  }

  function cancelExtraction({ packageName }: InstalledApp): void {
    const extraction = extractions.get(packageName);
    if (extraction?.status === 'running') {
      extraction.controller.abort();
      setExtraction(packageName, undefined);
    }
  }

  return { subscribe: emitter.subscribe, getExtraction, enqueueExport, cancelExtraction };
}
