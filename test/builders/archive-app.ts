import { strToU8, zipSync } from 'fflate';

import { DOWNLOAD_DIRECTORY } from '../../dev/fakes/fake-file-system';
import { extractFile, toNamedFile } from './archives';
import { createTestApp, type TestApp } from './create-test-app';

export const OUTPUT_DIRECTORY = `${DOWNLOAD_DIRECTORY}/output`;
export const SOURCE_DIRECTORY = `${DOWNLOAD_DIRECTORY}/source`;

/** Builds a ZIP with an independent library. Stored entries keep their bytes easy to find. */
export function buildZip(files: Record<string, string | Uint8Array>, { isStored = false } = {}) {
  const entries = Object.entries(files).map(([name, contents]) => [
    name,
    typeof contents === 'string' ? strToU8(contents) : contents,
  ]);
  return zipSync(Object.fromEntries(entries), { level: isStored ? 0 : 6 });
}

/** The archives service over the in-memory file system, with shortcuts for one archive. */
export function createArchiveApp(app: TestApp = createTestApp()) {
  const { fileSystem } = app.ports;
  const { archives } = app.services;
  fileSystem.putDirectory(OUTPUT_DIRECTORY);

  function putArchive(bytes: Uint8Array, name = 'a.zip'): string {
    fileSystem.putFile(`${DOWNLOAD_DIRECTORY}/${name}`, bytes);
    return `${DOWNLOAD_DIRECTORY}/${name}`;
  }

  return {
    fileSystem,
    archives,
    putArchive,
    openPath: (path: string) => archives.openArchive(toNamedFile(path), { nameEncoding: 'cp437' }),
    extractPath: (path: string, options = {}) =>
      extractFile(archives, path, { outputDirectory: OUTPUT_DIRECTORY, ...options }),
    /** Writes `files` into the source directory, and returns its children. */
    putSources(files: Record<string, string | Uint8Array>) {
      for (const [name, contents] of Object.entries(files)) {
        fileSystem.putFile(`${SOURCE_DIRECTORY}/${name}`, contents);
      }
      return fileSystem.listDirectory(SOURCE_DIRECTORY);
    },
    /** Returns the text of every file in the output directory, by relative path. */
    readOutput: () =>
      Object.fromEntries(
        fileSystem
          .listFiles(OUTPUT_DIRECTORY)
          .filter(({ kind }) => kind === 'file')
          .map(({ path }) => [path.slice(OUTPUT_DIRECTORY.length + 1), fileSystem.readText(path)]),
      ),
  };
}
