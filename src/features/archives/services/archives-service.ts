import type { ArchivePorts } from '../../../ports/archive-ports';
import type { FilePicker } from '../../../ports/file-picker';
import type { FileSharer } from '../../../ports/file-sharer';
import type { FileSystem } from '../../../ports/file-system';
import type { IdGenerator } from '../../../ports/id-generator';
import {
  summarizeFiles,
  type ArchiveEntry,
  type ArchiveSource,
  type NamedFile,
} from '../domain/archive-listing';
import type * as Engine from './engine';
import type { CreateZipOptions } from './engine/create-zip';
import type { ExtractOptions } from './engine/extract-archive';
import type { OpenOptions } from './engine/open-zip';
import type { PreviewOptions } from './engine/read-preview';
import type { SmallEntryOptions } from './engine/read-small-zip-entry';
import type { OpenedArchive } from './engine/types';
import { listZipInputs } from './list-zip-inputs';

export type ArchivesService = ReturnType<typeof createArchivesService>;

interface ArchivesDependencies extends ArchivePorts {
  fileSystem: FileSystem;
  filePicker: FilePicker;
  fileSharer: FileSharer;
  idGenerator: IdGenerator;
}

/** Every operation rejects with an `ArchiveError`, a `FileSystemError` or its signal's reason. */
export function createArchivesService(dependencies: ArchivesDependencies) {
  const { fileSystem, filePicker, fileSharer, idGenerator, stagesInCache = false } = dependencies;

  function loadEngine() {
    // eslint-disable-next-line @typescript-eslint/no-require-imports -- loads on first use
    const engine: typeof Engine = require('./engine');
    const codecs = dependencies.loadStreamCodecs();
    engine.configureZipJs(codecs);
    const { fileBatchWriter = engine.createSequentialBatchWriter(fileSystem) } = dependencies;
    return { engine, ports: { fileSystem, fileBatchWriter, idGenerator, codecs, stagesInCache } };
  }

  return {
    async openArchive(source: ArchiveSource, options: OpenOptions) {
      const { engine, ports } = loadEngine();
      return engine.openArchive(ports, source, options);
    },
    async extractArchive(archive: OpenedArchive, options: ExtractOptions) {
      const { engine, ports } = loadEngine();
      return engine.extractArchive(ports, archive, options);
    },
    async readPreview(archive: OpenedArchive, entry: ArchiveEntry, options: PreviewOptions = {}) {
      return loadEngine().engine.readPreview(archive, entry, options);
    },
    async createZip(options: CreateZipOptions) {
      const { engine, ports } = loadEngine();
      return engine.createZip(ports, options);
    },
    async readSmallZipEntry(options: SmallEntryOptions) {
      const { engine, ports } = loadEngine();
      return engine.readSmallZipEntry(ports, options);
    },
    /** Counts the files that `createZip` would store, and their bytes. */
    async summarizeSources(sources: NamedFile[], signal?: AbortSignal) {
      return summarizeFiles(await listZipInputs(fileSystem, sources, signal));
    },
    /** Parts such as `.z01` have no MIME type, so the picker offers every file. */
    pickFiles: () => filePicker.pickFiles({ mimeTypes: ['*/*'], allowsMultiple: true }),
    pickDirectory: () => filePicker.pickDirectory(),
    shareFiles: (paths: string[]) => fileSharer.shareFiles(paths),
  };
}
