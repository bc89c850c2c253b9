import {
  createConflictResolver,
  findNameProblem,
  fromFileUri,
  getNextCopyName,
  isPathWithin,
  toFileUri,
} from './index.ts';

describe('getNextCopyName', () => {
  it.each([
    ['a.txt', 'a (1).txt'],
    ['a (1).txt', 'a (2).txt'],
    ['photos.tar.gz', 'photos (1).tar.gz'],
    ['.nomedia', '.nomedia (1)'],
    ['Budget (2026).xlsx', 'Budget (2026) (1).xlsx'],
  ])('follows %s with %s', (name, expectedName) => {
    expect(getNextCopyName(name)).toBe(expectedName);
  });

  it('gives a directory no extension', () => {
    expect(getNextCopyName('v1.2', { isDirectory: true })).toBe('v1.2 (1)');
  });

  it('shortens a name that would exceed 255 bytes', () => {
    expect(getNextCopyName(`${'م'.repeat(125)}.txt`)).toBe(`${'م'.repeat(123)} (1).txt`);
  });
});

describe('findNameProblem', () => {
  it.each([
    ['', 'empty'],
    ['..', 'reserved'],
    ['a/b', 'invalidCharacter'],
    ['12:30.txt', 'invalidCharacter'],
    ['م'.repeat(128), 'tooLong'],
    ['notes..txt', null],
  ])('finds in "%s" the problem %s', (name, expectedProblem) => {
    expect(findNameProblem(name)).toBe(expectedProblem);
  });
});

describe('isPathWithin', () => {
  it.each([
    ['/s/A', true],
    ['/s/a/B', true],
    ['/s/AB', false],
    ['/s', false],
  ])('for %s in /s/A is %s', (path, expected) => {
    expect(isPathWithin(path, '/s/A')).toBe(expected);
  });
});

it('converts a path with reserved characters to a URI and back', () => {
  expect(toFileUri('/a b/50%#.txt')).toBe('file:///a%20b/50%25%23.txt');
  expect(fromFileUri('file:///a%20b/50%25%23.txt')).toBe('/a b/50%#.txt');
});

describe('createConflictResolver', () => {
  it('repeats an answer that applies to all without asking again', async () => {
    const askUser = jest.fn().mockResolvedValue({ choice: 'skip', appliesToAll: true });
    const resolveConflict = createConflictResolver(askUser);

    await resolveConflict({ name: 'a', kind: 'file' });

    expect(await resolveConflict({ name: 'b', kind: 'file' })).toBe('skip');
    expect(askUser).toHaveBeenCalledTimes(1);
  });

  it('asks about a file after the user merged all directories', async () => {
    const askUser = jest
      .fn()
      .mockResolvedValueOnce({ choice: 'overwrite', appliesToAll: true })
      .mockResolvedValueOnce({ choice: 'keepBoth', appliesToAll: false });
    const resolveConflict = createConflictResolver(askUser);

    await resolveConflict({ name: 'A', kind: 'directory' });

    expect(await resolveConflict({ name: 'a', kind: 'file' })).toBe('keepBoth');
  });
});
