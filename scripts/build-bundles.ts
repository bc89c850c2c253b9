import { execFileSync } from 'node:child_process';
import { readFileSync, readdirSync, statSync } from 'node:fs';
import path from 'node:path';

const OUTPUT_DIRECTORY = 'dist';
const PLATFORMS = ['android', 'ios'];
/** These bundles are only inspected, so without a configured backend they get a reserved name. */
const BACKEND_URL = process.env.EXPO_PUBLIC_BACKEND_URL ?? 'https://rates.example.com';
const MAX_BYTECODE_BYTES = 8_000_000;

interface SourceMap {
  sources?: string[];
  sections?: { map: SourceMap }[];
}

function listSources(sourceMap: SourceMap): string[] {
  return [
    ...(sourceMap.sources ?? []),
    ...(sourceMap.sections ?? []).flatMap(({ map }) => listSources(map)),
  ];
}

function checkBundle(platform: string): void {
  const directory = path.join(OUTPUT_DIRECTORY, '_expo/static/js', platform);
  const bundleName = readdirSync(directory).find((name) => name.endsWith('.hbc'));
  if (bundleName === undefined) {
    throw new Error(`${directory} must contain a Hermes bundle`);
  }
  const bundlePath = path.join(directory, bundleName);
  const sources = listSources(JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8')) as SourceMap);
  if (!sources.includes(`/index.${platform}.ts`)) {
    throw new Error(`the ${platform} source map must list /index.${platform}.ts`);
  }
  const toolingSources = sources.filter((source) =>
    /^\/(dev|test|bench)\/|^\/src\/.*\.test\./.test(source),
  );
  if (toolingSources.length > 0) {
    throw new Error(`the ${platform} bundle must not contain ${toolingSources.join(', ')}`);
  }
  const sizeBytes = statSync(bundlePath).size;
  const target = sizeBytes < MAX_BYTECODE_BYTES ? 'within' : 'over';
  console.log(
    `${platform}: ${(sizeBytes / 1e6).toFixed(2)} MB of Hermes bytecode, ${target} the 8 MB target`,
  );
}

execFileSync(
  process.execPath,
  [
    require.resolve('expo/bin/cli'),
    'export',
    '--source-maps',
    // Metro's cache holds the inlined EXPO_PUBLIC_ values of earlier builds.
    '--clear',
    `--output-dir=${OUTPUT_DIRECTORY}`,
    ...PLATFORMS.map((platform) => `--platform=${platform}`),
  ],
  {
    stdio: 'inherit',
    env: {
      ...process.env,
      EXPO_NO_TELEMETRY: '1',
      EXPO_OFFLINE: '1',
      EXPO_PUBLIC_BACKEND_URL: BACKEND_URL,
    },
  },
);
PLATFORMS.forEach(checkBundle);
console.log(`backend address: ${BACKEND_URL}`);
