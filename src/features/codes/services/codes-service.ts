import type { CodePorts } from '../../../ports/code-ports';
import type { StorageDefinition } from '../../../storage';
import { CODE_RECORDS, createCodeHistory, type CodeHistoryDependencies } from './code-history';
import { createPngExporter, type PngExporterDependencies } from './png-exporter';

export const codesStorage: StorageDefinition[] = [CODE_RECORDS];

export type CodesService = ReturnType<typeof createCodesService>;

/** Imports no codec: screens encode and decode, so that those libraries load on first use. */
export function createCodesService(
  dependencies: CodePorts & CodeHistoryDependencies & PngExporterDependencies,
) {
  return {
    history: createCodeHistory(dependencies),
    ...createPngExporter(dependencies),
    cameraPermission: dependencies.cameraPermission,
    contactEditor: dependencies.contactEditor,
    imageScanner: dependencies.imageScanner,
    linkOpener: dependencies.linkOpener,
    photoLibrary: dependencies.photoLibrary,
    photoSavePermission: dependencies.photoSavePermission,
    textSharer: dependencies.textSharer,
    wifiConnector: dependencies.wifiConnector,
  };
}
