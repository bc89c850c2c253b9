import { isArchiveName } from './archive-name.ts';
import { listBrowserItems } from './browse-entries.ts';
import { splitTextBlocks } from './preview.ts';
import { parseSourcePaths } from './route-parameters.ts';
import { toZipSettings } from './zip-form.ts';

describe('isArchiveName', () => {
  it.each([
    ['a.ZIP', true],
    ['a.z01', true],
    ['a.zip.002', true],
    ['a.tar.bz2', true],
    ['a.tgz', true],
    ['a.zip.txt', false],
    ['a.rar', false],
  ])('for %s is %s', (name, isExpected) => {
    expect(isArchiveName(name)).toBe(isExpected);
  });
});

describe('listBrowserItems', () => {
  const entries = ['b10', 'b2', 'z/y/x', 'z/w'].map((path, index) => ({
    index,
    path,
    kind: 'file',
  }));

  it('lists implied directories first, and numbers by value', () => {
    expect(listBrowserItems(entries, []).map(({ name }) => name)).toEqual(['z', 'b2', 'b10']);
  });

  it('lists the children of a subdirectory', () => {
    expect(listBrowserItems(entries, ['z']).map(({ name }) => name)).toEqual(['y', 'w']);
  });
});

describe('splitTextBlocks', () => {
  it('splits at line ends without losing text', () => {
    const text = 'one line\n'.repeat(1000);

    const blocks = splitTextBlocks(text);

    expect([blocks.length, blocks.join('\n')]).toEqual([5, text]);
  });

  it('keeps a surrogate pair whole in a long line', () => {
    expect(splitTextBlocks(`${'a'.repeat(1999)}😀`)).toEqual(['a'.repeat(1999), '😀']);
  });
});

describe('toZipSettings', () => {
  const form = {
    name: ' a.ZIP ',
    isEncrypted: true,
    password: ' p ',
    isSplit: true,
    partSizeText: '٥',
  };

  it('cleans the name and digits, and keeps the password as typed', () => {
    expect(toZipSettings(form)).toEqual({ fileName: 'a.zip', password: ' p ', partSizeBytes: 5e6 });
  });

  it('ignores the fields of options that are off', () => {
    expect(toZipSettings({ ...form, isEncrypted: false, isSplit: false })).toEqual({
      fileName: 'a.zip',
    });
  });
});

describe('parseSourcePaths', () => {
  it.each([undefined, 'not json', '{"a":1}', '[null]'])('gives no sources for %s', (json) => {
    expect(parseSourcePaths(json)).toEqual([]);
  });
});
