import { useMemo, useState } from 'react';

import { CreatedZipSummary } from '../components/created-zip-summary';
import { ZipEditor } from '../components/zip-editor';
import { parseSourcePaths } from '../domain/route-parameters';
import type { CreatedZip } from '../services/engine/create-zip';

interface CreateZipScreenProps {
  /** A JSON array of absolute paths. */
  pathsJson?: string;
  outputDirectory?: string;
}

export function CreateZipScreen({ pathsJson, outputDirectory }: CreateZipScreenProps) {
  const initialSources = useMemo(() => parseSourcePaths(pathsJson), [pathsJson]);
  const [createdZip, setCreatedZip] = useState<CreatedZip | null>(null);
  if (createdZip !== null) {
    return <CreatedZipSummary zip={createdZip} />;
  }
  return (
    <ZipEditor
      initialSources={initialSources}
      initialDirectory={outputDirectory || null}
      onCreated={setCreatedZip}
    />
  );
}
