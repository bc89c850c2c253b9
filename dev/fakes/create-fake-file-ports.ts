import type { FilePorts } from '../../src/ports/file-ports';
import type { FakeCorePorts } from './create-fake-core-ports';
import { createFakeFilePicker } from './fake-file-picker';
import { createFakeFileSystem } from './fake-file-system';
import { createFakePermissionManager } from './fake-permission-manager';
import { createFakeSharedStorage } from './fake-shared-storage';
import { createMemoryFileTree } from './memory-file-tree';

export function createFakeFilePorts({ clock }: FakeCorePorts) {
  const tree = createMemoryFileTree(clock.getNowMs);
  const fileSystem = createFakeFileSystem(tree);
  const shares: { paths: string[]; mimeType?: string }[] = [];
  const ports = {
    allFilesPermission: createFakePermissionManager(),
    fileSystem,
    sharedStorage: createFakeSharedStorage(tree, fileSystem),
    filePicker: createFakeFilePicker(fileSystem),
    fileSharer: {
      shares,
      async shareFiles(paths: string[], options?: { mimeType?: string }) {
        paths.forEach((path) => tree.requireNode(path, 'file'));
        shares.push({ paths, ...options });
      },
    },
  };
  return ports satisfies FilePorts;
}
