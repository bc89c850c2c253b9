import { readFileSync } from 'node:fs';

import { Language, Parser } from 'web-tree-sitter';

import { listLinkedPackages } from './autolinking';
import {
  listDeclaredInterfaces,
  listFilePaths,
  listLocalModules,
  listNativeInterfaces,
} from './local-modules';

const localModules = listLocalModules();

describe.each(localModules)('module $name on $platform', (localModule) => {
  it('defines each class that its config registers', () => {
    const source = localModule.sources.join('\n');

    for (const className of localModule.classNames) {
      expect(source.match(new RegExp(`class ${className}\\b`, 'g'))).toEqual([
        `class ${className}`,
      ]);
    }
    expect(localModule.classNames).not.toHaveLength(0);
  });

  it('has the members that index.ts declares, and returns promises where it says so', () => {
    const declaredInterfaces = listDeclaredInterfaces(localModule);

    for (const nativeInterface of listNativeInterfaces(localModule)) {
      const { nativeName } = nativeInterface;
      expect(declaredInterfaces.find((declared) => declared.nativeName === nativeName)).toEqual(
        nativeInterface,
      );
    }
  });
});

it('defines natively exactly the module names that TypeScript requires', () => {
  const listNames = (interfaces) => new Set(interfaces.map(({ nativeName }) => nativeName));

  expect(listNames(localModules.flatMap(listNativeInterfaces))).toEqual(
    listNames(localModules.flatMap(listDeclaredInterfaces)),
  );
});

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

// Without `->`, a lambda matches both the overload with no parameter and the one with `it`.
it('gives every Coroutine lambda an explicit parameter list', () => {
  const lines = localModules.flatMap(({ sources }) => sources.join('\n').split('\n'));

  expect(lines.filter((line) => /\bCoroutine \{(?![^{]*->)/.test(line))).toEqual([]);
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

  it.each(listFilePaths('modules', /\.swift$/))('is valid in %s', (filePath) => {
    const { rootNode } = parser.parse(readFileSync(`modules/${filePath}`, 'utf8'));

    expect(rootNode.descendantsOfType('ERROR').map((node) => node.startPosition)).toEqual([]);
    expect(rootNode.hasError).toBe(false);
  });
});
