import { createHash } from 'node:crypto';
import { mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { createFakePorts } from '../../dev/fakes/create-fake-ports';
import { createNodeFileSystem } from '../../dev/fakes/node-file-system';
import { createArchivesService } from '../../src/features/archives';
import type { ArchivesService } from '../../src/features/archives/services/archives-service';
import type { ExtractOptions } from '../../src/features/archives/services/engine/extract-archive';
import type { OpenOptions } from '../../src/features/archives/services/engine/open-zip';
import type { ArchivePorts } from '../../src/ports/archive-ports';

/** The archives service over real files in a new temporary directory. */
export function createDiskWorkspace(archivePorts?: ArchivePorts) {
  const rootDirectory = mkdtempSync(path.join(tmpdir(), 'archives-'));
  const archives = createArchivesService({
    ...createFakePorts(),
    fileSystem: createNodeFileSystem({ cacheDirectory: rootDirectory }),
    ...archivePorts,
  });
  return {
    archives,
    createDirectory: () => mkdtempSync(path.join(rootDirectory, 'directory-')),
    deleteWorkspace: () => rmSync(rootDirectory, { recursive: true, force: true }),
  };
}

export function toNamedFile(filePath: string) {
  return { path: filePath, name: path.basename(filePath) };
}

/** Opens and extracts `archivePath`. A name conflict fails unless `options` resolves it. */
export async function extractFile(
  archives: ArchivesService,
  archivePath: string,
  options: Partial<ExtractOptions & OpenOptions> & { outputDirectory: string },
) {
  const { nameEncoding = 'cp437' } = options;
  const archive = await archives.openArchive(toNamedFile(archivePath), { nameEncoding });
  return archives.extractArchive(archive, {
    resolveConflict: ({ name }) => Promise.reject(new Error(`unexpected conflict for "${name}"`)),
    ...options,
  });
}

export function computeSha256(bytes: Uint8Array): string {
  return createHash('sha256').update(bytes).digest('hex');
}

/** Returns the SHA-256 of every file below `directory`, by relative path. */
export function hashFiles(directory: string): Record<string, string> {
  const filePaths = readdirSync(directory, { recursive: true, withFileTypes: true })
    .filter((entry) => !entry.isDirectory())
    .map((entry) => path.join(entry.parentPath, entry.name));
  return Object.fromEntries(
    filePaths.map((filePath) => [
      path.relative(directory, filePath),
      computeSha256(readFileSync(filePath)),
    ]),
  );
}

/** Incompressible bytes that are the same for each `seed`. */
export function generateNoise(byteCount: number, seed = 'noise'): Uint8Array {
  return new Uint8Array(createHash('shake128', { outputLength: byteCount }).update(seed).digest());
}

/** Text that compresses about threefold, like prose. */
export function generateText(byteCount: number, seed = 'text'): Uint8Array {
  const noise = generateNoise(Math.ceil(byteCount / 2) + 2, seed);
  const words = Array.from({ length: 2048 }, (_, index) => (index ** 2 + 1296).toString(36));
  const pieces: string[] = [];
  for (let index = 0, length = 0; length < byteCount; index += 2) {
    const word = words[((noise[index] ?? 0) * (noise[index + 1] ?? 0)) >> 5] ?? '';
    pieces.push(word);
    length += word.length + 1;
  }
  return new TextEncoder().encode(`${pieces.join(' ')} `.slice(0, byteCount));
}
