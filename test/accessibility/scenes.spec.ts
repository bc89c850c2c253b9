import { expect, test } from '@playwright/test';

import { listAccessibilityViolations } from '../scenes/list-accessibility-violations';
import { listScenes } from '../scenes/list-scenes';
import { openScene, setTheme } from '../scenes/scene';

test.use({ viewport: { width: 320, height: 640 }, contextOptions: { reducedMotion: 'reduce' } });

// The scenes take turns through the four combinations of language and theme.
listScenes().forEach((scene, index) => {
  test(`${scene.name} has no accessibility violation`, async ({ page }) => {
    await openScene(page, scene, index % 2 === 0 ? 'ar' : 'en');
    await setTheme(page, index % 4 < 2 ? 'light' : 'dark');

    expect(await listAccessibilityViolations(page)).toEqual([]);
  });
});
