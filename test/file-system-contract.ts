import { deleteTree, readFileBytes, writeFileBytes } from '../src/lib/files';
import type { FileSystem } from '../src/ports/file-system';

/** Declares the tests that every `FileSystem` must pass, in its cache directory. */
export function describeFileSystemContract(getFileSystem: () => FileSystem) {
  let fileSystem: FileSystem;
  let root: string;

  const writeText = (name: string, text: string, overwrite = false) =>
    writeFileBytes(fileSystem, `${root}/${name}`, new TextEncoder().encode(text), {
      uniqueId: 'test',
      overwrite,
    });
  const readText = async (name: string) =>
    new TextDecoder().decode(await readFileBytes(fileSystem, `${root}/${name}`));
  const listNames = async () => (await fileSystem.listDirectory(root)).map(({ name }) => name);

  beforeEach(async () => {
    fileSystem = getFileSystem();
    root = `${fileSystem.cacheDirectory}/contract`;
    await fileSystem.createDirectory(root);
  });
  afterEach(() => deleteTree(fileSystem, root));

  it.each(['عقد الإيجار.txt', '50%20 #1?.txt'])(
    'lists the file %s under its own path',
    async (name) => {
      await writeText(name, 'abc');

      expect(await fileSystem.listDirectory(root)).toMatchObject([
        { path: `${root}/${name}`, name, kind: 'file', sizeBytes: 3 },
      ]);
    },
  );

  it('has no entry for a missing path', async () => {
    expect(await fileSystem.getEntry(`${root}/missing`)).toBeNull();
  });

  it('serves concurrent reads, each up to the end of the file', async () => {
    await writeText('a.txt', 'hello world');
    const reader = await fileSystem.openReader(`${root}/a.txt`);

    const chunks = await Promise.all([reader.readBytes(6, 100), reader.readBytes(0, 5)]);
    await reader.close();

    expect(chunks.map((chunk) => new TextDecoder().decode(chunk))).toEqual(['world', 'hello']);
  });

  it('keeps an existing file, and no temporary one, when a write may not overwrite', async () => {
    await writeText('a.txt', 'old');

    await expect(writeText('a.txt', 'new')).rejects.toMatchObject({ code: 'alreadyExists' });

    expect(await listNames()).toEqual(['a.txt']);
    expect(await readText('a.txt')).toBe('old');
  });

  it('replaces a file when a write may overwrite', async () => {
    await writeText('a.txt', 'old');

    await writeText('a.txt', 'new', true);

    expect(await listNames()).toEqual(['a.txt']);
    expect(await readText('a.txt')).toBe('new');
  });

  it('keeps the target when the source of an overwrite is missing', async () => {
    await writeText('a.txt', 'old');

    const renaming = fileSystem.renameEntry(`${root}/missing`, `${root}/a.txt`, {
      overwrite: true,
    });

    await expect(renaming).rejects.toMatchObject({ code: 'notFound' });
    expect(await readText('a.txt')).toBe('old');
  });

  it('never replaces a directory with a file', async () => {
    await fileSystem.createDirectory(`${root}/A`);

    await expect(writeText('A', 'new', true)).rejects.toMatchObject({ code: 'alreadyExists' });
  });

  it('refuses to delete a directory that has children', async () => {
    await writeText('a.txt', 'a');

    await expect(fileSystem.deleteEntry(root)).rejects.toMatchObject({
      code: 'notEmpty',
      path: root,
    });
  });

  it('refuses to create a file in a missing directory', async () => {
    await expect(fileSystem.createWriter(`${root}/A/a.txt`)).rejects.toMatchObject({
      code: 'notFound',
    });
  });
}
