import { useEffect, useState } from 'react';

import type { NamedFile } from '../domain/archive-listing';
import { useArchivesService } from './use-archives-service';

export interface SourceSummary {
  fileCount: number;
  sizeBytes: number;
}

/** Null while the sources are counted, and when that fails; creating the ZIP reports the cause. */
export function useSourceSummary(sources: NamedFile[]): SourceSummary | null {
  const archives = useArchivesService();
  const [counted, setCounted] = useState<{ sources: NamedFile[]; summary: SourceSummary }>();
  useEffect(() => {
    const controller = new AbortController();
    archives.summarizeSources(sources, controller.signal).then(
      (summary) => setCounted({ sources, summary }),
      () => undefined,
    );
    return () => controller.abort();
  }, [archives, sources]);
  return counted?.sources === sources ? counted.summary : null;
}
