import { useEffect, useEffectEvent, useState } from 'react';

import { useFileOperation, type OperationOutcome } from '../../../ui/files/use-file-operation';
import { useFormatter } from '../../../ui/hooks';
import type { ArchiveSource, NameEncoding } from '../domain/archive-listing';
import { NO_PROGRESS, type ArchiveProgress, type OpenedArchive } from '../services/engine/types';
import { useArchivesService } from './use-archives-service';

/** Opens `source` once. `outcome` is null while it opens. */
export function useOpenedArchive(source: ArchiveSource) {
  const archives = useArchivesService();
  const { language } = useFormatter();
  const { progress, runOperation } = useFileOperation<ArchiveProgress>();
  const [nameEncoding, setNameEncoding] = useState<NameEncoding>(
    language === 'ar' ? 'cp720' : 'cp437',
  );
  const [outcome, setOutcome] = useState<OperationOutcome<OpenedArchive> | null>(null);

  function loadArchive(encoding: NameEncoding) {
    return runOperation(NO_PROGRESS, (context) =>
      archives.openArchive(source, { ...context, nameEncoding: encoding }),
    ).then(setOutcome);
  }

  const loadInitially = useEffectEvent(() => loadArchive(nameEncoding));
  useEffect(() => void loadInitially(), []);

  function reopenArchive(encoding = nameEncoding) {
    setOutcome(null);
    setNameEncoding(encoding);
    return loadArchive(encoding);
  }

  return { outcome, progress: progress ?? NO_PROGRESS, nameEncoding, reopenArchive };
}
