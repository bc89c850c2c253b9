import { accessSync, constants } from 'node:fs';
import path from 'node:path';

import { defineConfig } from '@playwright/test';

const PREVIEW_PORT = process.env.PREVIEW_PORT ?? '8089';

function isExecutable(filePath: string): boolean {
  try {
    accessSync(filePath, constants.X_OK);
    return true;
  } catch {
    return false;
  }
}

function findChromium(): string {
  const candidates = (process.env.PATH ?? '')
    .split(path.delimiter)
    .flatMap((directory) =>
      ['chromium', 'chromium-browser'].map((name) => path.join(directory, name)),
    );
  const executablePath = process.env.CHROMIUM_PATH ?? candidates.find(isExecutable);
  if (executablePath === undefined) {
    console.error('Chromium is required: put `chromium` on PATH, or set CHROMIUM_PATH.');
    process.exit(1);
  }
  return executablePath;
}

export default defineConfig({
  // The first page load waits for Metro to bundle the app.
  timeout: 240_000,
  fullyParallel: true,
  workers: 2,
  reporter: 'dot',
  use: {
    baseURL: `http://localhost:${PREVIEW_PORT}`,
    viewport: { width: 390, height: 844 },
    actionTimeout: 30_000,
    launchOptions: {
      executablePath: findChromium(),
      args: ['--disable-lcd-text', '--font-render-hinting=none'],
    },
  },
  projects: [
    { name: 'e2e', testDir: 'test/e2e' },
    { name: 'accessibility', testDir: 'test/accessibility' },
    { name: 'screenshots', testDir: 'test/screenshots' },
  ],
  webServer: {
    command: `npm run dev -- --port ${PREVIEW_PORT}`,
    url: `http://localhost:${PREVIEW_PORT}/status`,
    reuseExistingServer: true,
    timeout: 120_000,
  },
});
