import { arrangeEntries } from './listing-options';

describe('arrangeEntries', () => {
  const ENTRIES = [
    { name: 'a10.txt', kind: 'file', sizeBytes: 3, modifiedAtMs: 2 },
    { name: 'A2.txt', kind: 'file', sizeBytes: 1, modifiedAtMs: 1 },
    { name: 'b.txt', kind: 'file', sizeBytes: 2, modifiedAtMs: 3 },
    { name: 'Z', kind: 'directory', sizeBytes: 0, modifiedAtMs: 0 },
    { name: '.hidden', kind: 'file', sizeBytes: 9, modifiedAtMs: 9 },
  ];

  it.each([
    ['name', ['Z', 'A2.txt', 'a10.txt', 'b.txt']],
    ['newest', ['Z', 'b.txt', 'a10.txt', 'A2.txt']],
    ['oldest', ['Z', 'A2.txt', 'a10.txt', 'b.txt']],
    ['largest', ['Z', 'a10.txt', 'b.txt', 'A2.txt']],
  ] as const)(
    'puts directories first and sorts visible files by %s',
    (sortOrder, expectedNames) => {
      const entries = arrangeEntries(ENTRIES, { sortOrder, showsHiddenEntries: false });

      expect(entries.map(({ name }) => name)).toEqual(expectedNames);
    },
  );

  it.each([
    ['Arabic-Indic numbers by value', ['صورة ٢.jpg', 'صورة 9.jpg', 'صورة ١٠.jpg']],
    ['numbers with leading zeros by value', ['a007', 'a10', 'a0100']],
    ['every form of alef as one letter', ['ابتسام', 'أحمد', 'اسم', 'إيجار']],
    ['an accented letter with its base letter', ['Doha', 'École', 'Fès']],
    ['a name before its extensions', ['a', 'a 1', 'a1', 'ab']],
  ])('sorts %s', (_description, expectedNames) => {
    const files = expectedNames.toReversed().map((name) => ({ name, kind: 'file' }));

    const entries = arrangeEntries(files, { sortOrder: 'name', showsHiddenEntries: false });

    expect(entries.map(({ name }) => name)).toEqual(expectedNames);
  });

  it('sorts files of equal size by name', () => {
    const sizeByName = { d: 0, c: 5, e: 3, b: 0, a: 5, f: 9 };
    const files = Object.entries(sizeByName).map(([name, sizeBytes]) => ({
      name,
      kind: 'file',
      sizeBytes,
    }));

    const entries = arrangeEntries(files, { sortOrder: 'largest', showsHiddenEntries: false });

    expect(entries.map(({ name }) => name)).toEqual(['f', 'a', 'c', 'e', 'b', 'd']);
  });

  it('keeps both of two names that fold to the same key', () => {
    const files = ['أمل', 'امل'].map((name) => ({ name, kind: 'file' }));

    const entries = arrangeEntries(files, { sortOrder: 'name', showsHiddenEntries: false });

    expect(entries).toEqual(files);
  });
});
