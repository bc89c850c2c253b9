import { existsSync, readFileSync, readdirSync } from 'node:fs';
import path from 'node:path';

import ts from 'typescript';

import { PROJECT_ROOT } from '../config/introspect-config';

export type NativePlatform = 'android' | 'apple';

export interface LocalModule {
  name: string;
  directory: string;
  platform: NativePlatform;
  /** The class names that expo-module.config.json registers for `platform`, without a package. */
  classNames: string[];
  /** The content of each Kotlin or Swift file of `platform`. */
  sources: string[];
}

export interface ModuleInterface {
  nativeName: string;
  /** Sorted, each as `<name>: <kind>`. Only the kind `asyncFunction` returns a promise. */
  members: string[];
}

const MODULES_DIRECTORY = path.join(PROJECT_ROOT, 'modules');
const SOURCE_PATTERNS = { android: /^android\/src\/main\/.*\.kt$/, apple: /^ios\/.*\.swift$/ };
const MEMBER_KINDS = {
  AsyncFunction: 'asyncFunction',
  Function: 'function',
  Constant: 'value',
  Property: 'value',
};

/** Returns the paths below `directory`, relative to it, that match `pattern`. */
export function listFilePaths(directory: string, pattern: RegExp): string[] {
  return readdirSync(directory, { recursive: true, encoding: 'utf8' }).filter((filePath) =>
    pattern.test(filePath),
  );
}

/** Returns one item per module and platform. */
export function listLocalModules(): LocalModule[] {
  return readdirSync(MODULES_DIRECTORY, { withFileTypes: true })
    .filter((entry) => entry.isDirectory())
    .flatMap(({ name }) => {
      const directory = path.join(MODULES_DIRECTORY, name);
      const config = JSON.parse(readFileSync(`${directory}/expo-module.config.json`, 'utf8'));
      return config.platforms.map((configuredPlatform: string) => {
        const platform = configuredPlatform === 'ios' ? 'apple' : configuredPlatform;
        const { modules = [], appDelegateSubscribers = [] } = config[configuredPlatform] ?? {};
        const classNames = [...modules, ...appDelegateSubscribers].map((id) =>
          id.split('.').at(-1),
        );
        const sources = listFilePaths(directory, SOURCE_PATTERNS[platform]).map((filePath) =>
          readFileSync(path.join(directory, filePath), 'utf8'),
        );
        return { name, directory, platform, classNames, sources };
      });
    });
}

/** Returns the modules that `sources` define with the Expo Modules DSL, one per file. */
export function listNativeInterfaces({ sources }: LocalModule): ModuleInterface[] {
  const memberPattern = /\b(AsyncFunction|Function|Constant|Property)(?:<.*?>)?\(\s*"(\w+)"/g;
  return sources.flatMap((source) => {
    const nativeName = /^\s*Name\("(\w+)"\)/m.exec(source)?.[1];
    const members = [...source.matchAll(memberPattern)].map(
      ([, keyword, name]) => `${name}: ${MEMBER_KINDS[keyword]}`,
    );
    return nativeName === undefined ? [] : [{ nativeName, members: members.sort() }];
  });
}

function formatMember(element: ts.ClassElement): string {
  if (!ts.isMethodDeclaration(element)) {
    return `${element.name.getText()}: value`;
  }
  const isAsync = element.type?.getText().startsWith('Promise<');
  return `${element.name.getText()}: ${isAsync ? 'asyncFunction' : 'function'}`;
}

/** Returns the modules that index.ts requires, with the members of their declared classes. */
export function listDeclaredInterfaces({ directory }: LocalModule): ModuleInterface[] {
  const filePath = path.join(directory, 'index.ts');
  const text = existsSync(filePath) ? readFileSync(filePath, 'utf8') : '';
  const classDeclarations = ts
    .createSourceFile(filePath, text, ts.ScriptTarget.Latest, true)
    .statements.filter(ts.isClassDeclaration);
  const calls = text.matchAll(/require(?:Optional)?NativeModule<(\w+)>\('(\w+)'\)/g);
  return [...calls].map(([, className, nativeName]) => {
    const { members } = classDeclarations.find(({ name }) => name.text === className);
    return { nativeName, members: members.map(formatMember).sort() };
  });
}
