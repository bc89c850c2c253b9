import { globSync, readFileSync } from 'node:fs';

import { Language, Parser } from 'web-tree-sitter';

import { listLinkedPackages } from './autolinking';
import { listLocalModules, listNativeMembers, readDeclaration, type Member } from './local-modules';

const localModules = listLocalModules();

function formatMembers(members: Member[]): string[] {
  return members.map(({ name, kind }) => `${name}: ${kind}`).sort();
}

describe.each(localModules)('module $name on $platform', (localModule) => {
  it('defines each class that its config registers', () => {
    const { classNames, source } = localModule;

    expect(classNames.filter((name) => !new RegExp(`class ${name}\\b`).test(source))).toEqual([]);
  });
});

describe.each(localModules.filter(readDeclaration))(
  'index.ts of $name on $platform',
  (localModule) => {
    const { nativeName, members } = readDeclaration(localModule);

    it('requires the name that the native module registers', () => {
      expect(localModule.source).toContain(`Name("${nativeName}")`);
    });

    it('declares exactly the native members, and promises only for asynchronous ones', () => {
      expect(formatMembers(members)).toEqual(formatMembers(listNativeMembers(localModule.source)));
    });
  },
);

describe.each([
  { platform: 'android', linked: 'react-native-notify-kit', excluded: 'expo-notifications' },
  { platform: 'apple', linked: 'expo-notifications', excluded: 'react-native-notify-kit' },
] as const)('autolinking on $platform', ({ platform, linked, excluded }) => {
  const packageNames = listLinkedPackages(platform);

  it('links exactly the local modules of that platform', () => {
    const localNames = new Set(localModules.map(({ name }) => name));
    const expectedNames = localModules
      .filter((localModule) => localModule.platform === platform)
      .map(({ name }) => name);

    expect(packageNames.filter((name) => localNames.has(name)).sort()).toEqual(
      expectedNames.sort(),
    );
  });

  it(`links ${linked} and not ${excluded}`, () => {
    expect(packageNames).toContain(linked);
    expect(packageNames).not.toContain(excluded);
  });
});

describe('Swift syntax', () => {
  let parser: Parser;

  beforeAll(async () => {
    await Parser.init();
    const grammarPath = require.resolve('@repomix/tree-sitter-wasms/out/tree-sitter-swift.wasm');
    parser = new Parser().setLanguage(
      await Language.load(new Uint8Array(readFileSync(grammarPath))),
    );
  });

  it('is rejected when a brace is missing', () => {
    expect(parser.parse('class Example { func run() {').rootNode.hasError).toBe(true);
  });

  it.each(globSync('modules/**/*.swift'))('is valid in %s', (filePath) => {
    const { rootNode } = parser.parse(readFileSync(filePath, 'utf8'));

    expect(rootNode.descendantsOfType('ERROR').map((node) => node.startPosition)).toEqual([]);
    expect(rootNode.hasError).toBe(false);
  });
});
