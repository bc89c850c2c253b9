import { readdirSync } from 'node:fs';

import { expect, test } from '@playwright/test';

import { listAccessibilityViolations } from '../scenes/list-accessibility-violations';
import { openScene, setTheme } from '../scenes/scene';

const DOCUMENTS_PATH = '/storage/emulated/0/Documents';

/** Returns the path of every route file, with its `[parameter]` segments unfilled. */
function listRoutePatterns() {
  return readdirSync('src/app', { recursive: true, encoding: 'utf8' })
    .filter((filePath) => filePath.endsWith('.tsx') && !filePath.includes('_layout'))
    .map((filePath) => `/${filePath.replace(/\(tabs\)\/|\/?index\.tsx$|\.tsx$/g, '')}`);
}

function openRoute({ pathname, documentsPath }) {
  const { ports, router, services } = window.preview;
  const zipPath = ports.fileSystem
    .listFilePaths('/storage')
    .find((filePath) => filePath.endsWith('.zip'));
  services.reminders.alertEditRequest.setValue({ rule: null, onSave() {} });
  const params = {
    taskId: services.reminders.tasks.listRecords()[0].id,
    habitId: services.habits.habits.listRecords()[0].id,
    vehicleId: services.vehicles.vehicles.listRecords()[0].id,
    path: pathname.startsWith('/archives') ? zipPath : documentsPath,
  };
  router.replace({ pathname, params });
}

test.use({ viewport: { width: 320, height: 640 }, contextOptions: { reducedMotion: 'reduce' } });

// One page load serves half of the routes, because loading the app costs more than checking one.
for (const [parity, language, theme] of [
  [0, 'ar', 'dark'],
  [1, 'en', 'light'],
] as const) {
  test(`routes render without an error or an accessibility violation in ${language}`, async ({
    page,
  }) => {
    const problems = [];
    page.on('pageerror', (error) => problems.push(error.message));
    await openScene(page, { name: 'routes', path: '/' }, language);
    await setTheme(page, theme);

    for (const pathname of listRoutePatterns().filter((_pattern, index) => index % 2 === parity)) {
      await page.evaluate(openRoute, { pathname, documentsPath: DOCUMENTS_PATH });
      await page.waitForURL(({ pathname: actual }) =>
        new RegExp(`^${pathname.replace(/\[\w+\]|\+not-found/, '.+')}$`).test(actual),
      );
      await page.getByRole('heading').first().waitFor();
      problems.push(
        ...(await listAccessibilityViolations(page)).map((violation) => `${pathname} ${violation}`),
      );
    }

    expect(problems).toEqual([]);
  });
}
