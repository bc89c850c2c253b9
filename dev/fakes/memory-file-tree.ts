import {
  getBaseName,
  getCollisionKey,
  getParentPath,
  isPathWithin,
  splitPath,
} from '../../src/lib/files';
import { FileSystemError, type FileEntry } from '../../src/ports/file-system';

export interface MemoryNode {
  kind: FileEntry['kind'];
  name: string;
  modifiedAtMs: number;
  /** Shared by hard links. Past the end of `bytes` the file reads as zeros, at no memory cost. */
  contents: { id: number; bytes: Uint8Array; sizeBytes: number };
  /** Keyed by `getCollisionKey(name)`. */
  children: Map<string, MemoryNode>;
}

export type MemoryFileTree = ReturnType<typeof createMemoryFileTree>;

/** The case-insensitive tree and the volumes beneath the fake file ports. */
export function createMemoryFileTree(getNowMs: () => number) {
  let nodeCount = 0;
  const volumes: { path: string; totalBytes: number; freeBytes: number }[] = [];
  const deniedPaths = new Set<string>();

  function createNode(kind: MemoryNode['kind'], name: string): MemoryNode {
    nodeCount += 1;
    const contents = { id: nodeCount, bytes: new Uint8Array(), sizeBytes: 0 };
    return { kind, name, modifiedAtMs: getNowMs(), contents, children: new Map() };
  }
  const root = createNode('directory', '');

  function findNode(path: string): MemoryNode | undefined {
    let node: MemoryNode | undefined = root;
    for (const segment of splitPath(getCollisionKey(path))) {
      node = node?.children.get(segment);
    }
    return node;
  }

  function requireNode(path: string, kind?: MemoryNode['kind']): MemoryNode {
    if ([...deniedPaths].some((deniedPath) => isPathWithin(path, deniedPath))) {
      throw new FileSystemError('accessDenied', path);
    }
    const node = findNode(path);
    if (node === undefined || (kind !== undefined && node.kind !== kind)) {
      throw new FileSystemError('notFound', path);
    }
    return node;
  }

  function attachNode(path: string, node: MemoryNode): MemoryNode {
    const { children } = requireNode(getParentPath(path), 'directory');
    const name = getBaseName(path);
    if (children.has(getCollisionKey(name))) {
      throw new FileSystemError('alreadyExists', path);
    }
    node.name = name;
    children.set(getCollisionKey(name), node);
    return node;
  }

  function detachNode(path: string): void {
    findNode(getParentPath(path))?.children.delete(getCollisionKey(getBaseName(path)));
  }

  function getVolume(path: string) {
    const volume = volumes.find((candidate) => isPathWithin(path, candidate.path));
    return volume ?? internalVolume;
  }
  const internalVolume = { path: '/', totalBytes: 128e9, freeBytes: 37e9 };

  /** Appends `bytes`, followed by zeros up to `byteCount`. */
  function appendBytes(path: string, node: MemoryNode, bytes: Uint8Array, byteCount: number): void {
    const volume = getVolume(path);
    if (byteCount > volume.freeBytes) {
      throw new FileSystemError('diskFull', path);
    }
    volume.freeBytes -= byteCount;
    const { contents } = node;
    const endOffset = contents.sizeBytes + bytes.length;
    if (bytes.length > 0) {
      if (endOffset > contents.bytes.length) {
        const grownBytes = new Uint8Array(Math.max(endOffset, contents.bytes.length * 2));
        grownBytes.set(contents.bytes);
        contents.bytes = grownBytes;
      }
      contents.bytes.set(bytes, contents.sizeBytes);
    }
    contents.sizeBytes += byteCount;
  }

  return {
    volumes,
    deniedPaths,
    createNode,
    findNode,
    requireNode,
    attachNode,
    detachNode,
    getVolume,
    appendBytes,
    addNode: (path: string, kind: MemoryNode['kind']) => attachNode(path, createNode(kind, '')),
    removeNode(path: string) {
      getVolume(path).freeBytes += findNode(path)?.contents.sizeBytes ?? 0;
      detachNode(path);
    },
  };
}

export function readNodeBytes({ contents }: MemoryNode, offset: number, byteCount: number) {
  const bytes = new Uint8Array(Math.max(0, Math.min(byteCount, contents.sizeBytes - offset)));
  bytes.set(contents.bytes.subarray(offset, offset + bytes.length));
  return bytes;
}
