import { useState } from 'react';

import type { NamedFile } from '../domain/archive-listing';
import { useArchivesService } from './use-archives-service';

/** The system picker copies the files, which takes a while for large ones and can fail. */
export function usePickFiles() {
  const archives = useArchivesService();
  const [isPicking, setIsPicking] = useState(false);
  const [failure, setFailure] = useState<{ error: unknown } | null>(null);

  async function pickFiles(): Promise<NamedFile[]> {
    if (isPicking) {
      return [];
    }
    setIsPicking(true);
    setFailure(null);
    try {
      return (await archives.pickFiles()).map(({ path, name }) => ({ path, name }));
    } catch (error) {
      setFailure({ error });
      return [];
    } finally {
      setIsPicking(false);
    }
  }

  return { pickFiles, isPicking, failure };
}
