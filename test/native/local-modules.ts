import { existsSync, globSync, readFileSync, readdirSync } from 'node:fs';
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
  /** The Kotlin or Swift source of `platform`, concatenated. */
  source: string;
}

/** A member of the module object. Only an `AsyncFunction` returns a promise. */
export interface Member {
  name: string;
  kind: 'asyncFunction' | 'function' | 'value';
}

const MODULES_DIRECTORY = path.join(PROJECT_ROOT, 'modules');
const SOURCE_PATTERNS = { android: 'android/src/main/**/*.kt', apple: 'ios/**/*.swift' };
const MEMBER_KINDS: Record<string, Member['kind']> = {
  AsyncFunction: 'asyncFunction',
  Function: 'function',
  Constant: 'value',
  Property: 'value',
};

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
        const source = globSync(SOURCE_PATTERNS[platform], { cwd: directory })
          .map((filePath) => readFileSync(path.join(directory, filePath), 'utf8'))
          .join('\n');
        return { name, directory, platform, classNames, source };
      });
    });
}

/** Returns the members that the Kotlin or Swift `source` defines with the Expo Modules DSL. */
export function listNativeMembers(source: string): Member[] {
  const pattern = /\b(AsyncFunction|Function|Constant|Property)(?:<.*?>)?\(\s*"(\w+)"/g;
  return [...source.matchAll(pattern)].map(([, keyword, name]) => ({
    name,
    kind: MEMBER_KINDS[keyword],
  }));
}

function toMember(element: ts.MethodDeclaration | ts.PropertyDeclaration): Member {
  const name = element.name.getText();
  if (!ts.isMethodDeclaration(element)) {
    return { name, kind: 'value' };
  }
  return {
    name,
    kind: element.type?.getText().startsWith('Promise<') ? 'asyncFunction' : 'function',
  };
}

/** Reads the declaration in index.ts. Returns null for a module without a JavaScript interface. */
export function readDeclaration({ directory }: LocalModule) {
  const filePath = path.join(directory, 'index.ts');
  if (!existsSync(filePath)) {
    return null;
  }
  const text = readFileSync(filePath, 'utf8');
  const members = ts
    .createSourceFile(filePath, text, ts.ScriptTarget.Latest, true)
    .statements.filter(ts.isClassDeclaration)
    .filter((declaration) => declaration.heritageClauses?.[0].getText().includes('NativeModule'))
    .flatMap((declaration) => [...declaration.members])
    .filter((element) => ts.isMethodDeclaration(element) || ts.isPropertyDeclaration(element))
    .map(toMember);
  return { nativeName: /requireNativeModule<\w+>\('(\w+)'\)/.exec(text)?.[1], members };
}
