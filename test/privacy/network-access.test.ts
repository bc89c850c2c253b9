import { readFileSync, readdirSync } from 'node:fs';
import path from 'node:path';

import ts from 'typescript';

const NETWORK_IDENTIFIERS = new Set([
  'EventSource',
  'WebSocket',
  'XMLHttpRequest',
  'createDownloadTask',
  'createUploadTask',
  'downloadFileAsync',
  'fetch',
  'geocodeAsync',
  'getDevicePushTokenAsync',
  'getExpoPushTokenAsync',
  'prefetch',
  'reverseGeocodeAsync',
  'sendBeacon',
]);
const NETWORK_MODULES =
  /^(ofetch|expo\/fetch|expo-updates|react-native-webview|(node:)?(https?|net))$/;
const NATIVE_NETWORK_APIS =
  /\b(URLSession|NWConnection|HttpURLConnection|okhttp3|WebView|java\.net\.(URL|Socket))\b/;

function listSourceFiles(directory, pattern) {
  return readdirSync(directory, { recursive: true })
    .map((filePath) => path.posix.join(directory, filePath))
    .filter((filePath) => pattern.test(filePath) && !filePath.includes('.test.'));
}

function usesNetwork(node) {
  if (ts.isIdentifier(node)) {
    return NETWORK_IDENTIFIERS.has(node.text);
  }
  return ts.isStringLiteral(node) &&
    (ts.isImportDeclaration(node.parent) || ts.isCallExpression(node.parent))
    ? NETWORK_MODULES.test(node.text)
    : (ts.forEachChild(node, usesNetwork) ?? false);
}

const parseFile = (filePath) =>
  ts.createSourceFile(filePath, readFileSync(filePath, 'utf8'), ts.ScriptTarget.Latest, true);

describe('network access', () => {
  it('is limited to the rate and metal adapters in TypeScript', () => {
    const filePaths = ['src', 'modules', 'contract'].flatMap((directory) =>
      listSourceFiles(directory, /\.tsx?$/),
    );

    expect(filePaths.filter((filePath) => usesNetwork(parseFile(filePath)))).toEqual([
      'src/adapters/rates/backend-sources.ts',
    ]);
  });

  it('is absent from the Kotlin and Swift', () => {
    const filePaths = listSourceFiles('modules', /\.(kt|swift)$/);

    expect(filePaths.length).toBeGreaterThan(0);
    expect(
      filePaths.filter((filePath) => NATIVE_NETWORK_APIS.test(readFileSync(filePath, 'utf8'))),
    ).toEqual([]);
  });
});
