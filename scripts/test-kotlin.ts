// Compiles the `core` packages of every local module with their JUnit 4 tests (classes named
// `*Test`, using kotlin.test), runs the tests on the JVM, and then runs ktlint on all Kotlin.
import { spawnSync } from 'node:child_process';
import { existsSync, readdirSync, readFileSync, realpathSync, rmSync } from 'node:fs';
import path from 'node:path';

const OUTPUT_DIRECTORY = 'node_modules/.cache/kotlin';
const JAR_DIRECTORY = process.env.JAVA_LIBRARY_DIR ?? '/usr/share/java';
const DEBIAN_PACKAGE_BY_JAR = {
  'commons-compress.jar': 'libcommons-compress-java',
  'commons-io.jar': 'libcommons-io-java',
  'hamcrest.jar': 'libhamcrest-java',
  'junit4.jar': 'junit4',
  'xz.jar': 'libxz-java',
};
const KOTLIN_JARS = ['kotlin-stdlib.jar', 'kotlin-test.jar', 'kotlin-test-junit.jar'];

function exitWithMessage(message: string): never {
  console.error(message);
  process.exit(1);
}

function findExecutable(name: string): string {
  const executablePath = (process.env.PATH ?? '')
    .split(path.delimiter)
    .map((directory) => path.join(directory, name))
    .find(existsSync);
  return executablePath ?? exitWithMessage(`test:kotlin needs ${name} on PATH`);
}

function listLibraryJars(): string[] {
  return Object.entries(DEBIAN_PACKAGE_BY_JAR).map(([jarName, debianPackage]) => {
    const jarPath = path.join(JAR_DIRECTORY, jarName);
    return existsSync(jarPath)
      ? jarPath
      : exitWithMessage(`test:kotlin needs ${jarPath} (Debian package ${debianPackage})`);
  });
}

function listKotlinJars(compilerPath: string): string[] {
  const installDirectory = path.dirname(path.dirname(realpathSync(compilerPath)));
  const libraryDirectory =
    ['lib', 'libexec/lib', 'libexec/kotlin/lib']
      .map((directory) => path.join(installDirectory, directory))
      .find((directory) => existsSync(path.join(directory, 'kotlin-test.jar'))) ??
    exitWithMessage(`test:kotlin needs kotlin-test.jar in the lib directory of ${compilerPath}`);
  return KOTLIN_JARS.map((jarName) => path.join(libraryDirectory, jarName));
}

function getTestClassName(sourcePath: string): string {
  const packageName = /^package (\S+)/m.exec(readFileSync(sourcePath, 'utf8'))?.[1];
  return `${packageName}.${path.basename(sourcePath, '.kt')}`;
}

function runCommand(command: string, commandArguments: string[]): void {
  // The JVM derives the encoding of file names from the locale.
  const env = { ...process.env, LC_ALL: 'C.UTF-8' };
  const { status } = spawnSync(command, commandArguments, { stdio: 'inherit', env });
  if (status !== 0) {
    exitWithMessage(`${path.basename(command)} exited with status ${status}`);
  }
}

const compilerPath = findExecutable('kotlinc');
const javaPath = findExecutable('java');
const linterPath = findExecutable('ktlint');
const jarPaths = [...listLibraryJars(), ...listKotlinJars(compilerPath)];

const sourcePaths = readdirSync('modules', { recursive: true, encoding: 'utf8' })
  .map((sourcePath) => path.posix.join('modules', ...sourcePath.split(path.sep)))
  .filter((sourcePath) => /\/android\/src\/.*\.kt$/.test(sourcePath));
const testPaths = sourcePaths.filter((sourcePath) => sourcePath.includes('/src/test/'));
const corePaths = sourcePaths.filter((sourcePath) => /\/src\/main\/.*\/core\//.test(sourcePath));

rmSync(OUTPUT_DIRECTORY, { recursive: true, force: true });
runCommand(compilerPath, [
  ...['-classpath', jarPaths.join(path.delimiter), '-d', OUTPUT_DIRECTORY],
  ...corePaths,
  ...testPaths,
]);
runCommand(javaPath, [
  ...['-enableassertions', '-classpath', [OUTPUT_DIRECTORY, ...jarPaths].join(path.delimiter)],
  'org.junit.runner.JUnitCore',
  ...testPaths.filter((testPath) => testPath.endsWith('Test.kt')).map(getTestClassName),
]);
runCommand(linterPath, ['--relative', ...sourcePaths]);
