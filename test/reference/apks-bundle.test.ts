import { execFileSync } from 'node:child_process';

import { buildApkBytes, createApkWorkspace } from '../builders/apk-workspace';

const SPLIT_APKS = {
  'base.apk': buildApkBytes(3_000_001),
  'split_config.arm64_v8a.apk': buildApkBytes(1_200_002),
  'split_config.ar.apk': buildApkBytes(40_003),
};

function run7Zip(...parameters: string[]): Buffer {
  try {
    const env = { ...process.env, LC_ALL: 'C.UTF-8' };
    return execFileSync('7zz', parameters, { env, maxBuffer: Infinity });
  } catch (error) {
    throw error.code === 'ENOENT' ? new Error('test:reference needs 7zz on PATH') : error;
  }
}

describe('an .apks bundle in 7-Zip', () => {
  const workspace = createApkWorkspace(SPLIT_APKS);
  let bundlePath: string;
  beforeAll(async () => {
    bundlePath = await workspace.installedApps.extractApp(workspace.app);
  });
  afterAll(workspace.deleteWorkspace);

  it('passes the integrity test with three files whose size is the sum of the parts', () => {
    const totalBytes = Buffer.concat(Object.values(SPLIT_APKS)).length;

    const output = run7Zip('t', bundlePath).toString();

    expect(output).toMatch(new RegExp(`Everything is Ok\\s+Files: 3\\s+Size:\\s+${totalBytes}\\n`));
    expect(output).not.toMatch(/warning/i);
  });

  it.each(Object.keys(SPLIT_APKS))('extracts %s unchanged', (name) => {
    expect(run7Zip('e', '-so', bundlePath, name).equals(SPLIT_APKS[name])).toBe(true);
  });
});
