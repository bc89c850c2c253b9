import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';

import { describeFileSystemContract } from '../../test/file-system-contract';
import { createFakeCorePorts } from './create-fake-core-ports';
import { createFakeFilePorts } from './create-fake-file-ports';
import { createNodeFileSystem } from './node-file-system';

describe('the in-memory file system', () => {
  describeFileSystemContract(() => createFakeFilePorts(createFakeCorePorts({})).fileSystem);
});

describe('the Node file system', () => {
  const cacheDirectory = mkdtempSync(`${tmpdir()}/file-system-`);
  afterAll(() => rmSync(cacheDirectory, { recursive: true }));

  describeFileSystemContract(() => createNodeFileSystem({ cacheDirectory }));
});
