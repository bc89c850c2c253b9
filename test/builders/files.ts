import { PRIMARY_VOLUME_PATH } from '../../dev/fakes/fake-file-system';
import type { ConflictChoice } from '../../src/lib/files';
import type { TestApp } from './create-test-app';

export const ROOT = PRIMARY_VOLUME_PATH;
export const SD_CARD = '/storage/3A41-9F2C';

/** Old enough for the cleaner to treat a file as not in use. */
export const OLD = { modifiedAtMs: Date.parse('2026-06-01T00:00Z') };

/** Creates a file for each path below `directoryPath`, with its text. */
export function putFiles(
  { ports }: TestApp,
  textByPath: Record<string, string>,
  directoryPath = ROOT,
) {
  for (const [relativePath, text] of Object.entries(textByPath)) {
    ports.fileSystem.putFile(`${directoryPath}/${relativePath}`, text, OLD);
  }
}

/** The inverse of `putFiles`. */
export function readFiles({ ports: { fileSystem } }: TestApp, directoryPath = ROOT) {
  return Object.fromEntries(
    fileSystem
      .listFiles(directoryPath)
      .filter(({ kind }) => kind === 'file')
      .map(({ path }) => [path.slice(directoryPath.length + 1), fileSystem.readText(path)]),
  );
}

export function getEntries({ ports }: TestApp, relativePaths: string[]) {
  return Promise.all(relativePaths.map((path) => ports.fileSystem.getEntry(`${ROOT}/${path}`)));
}

export function buildOperationOptions(choice: ConflictChoice = 'cancel') {
  return {
    signal: new AbortController().signal,
    onProgress: () => {},
    resolveConflict: async () => choice,
  };
}
