import AxeBuilder from '@axe-core/playwright';
import { expect, test } from '@playwright/test';

import { listScenes } from '../scenes/list-scenes';
import { openScene, setTheme } from '../scenes/scene';

const WCAG_TAGS = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'];
// Phone screen readers scroll a region without keyboard focus.
const BROWSER_ONLY_RULES = ['scrollable-region-focusable'];

test.use({ contextOptions: { reducedMotion: 'reduce' } });

listScenes().forEach((scene, index) => {
  const language = index % 2 === 0 ? 'ar' : 'en';
  const theme = index % 4 < 2 ? 'light' : 'dark';

  test(`${scene.name} has no axe violation`, async ({ page }) => {
    await openScene(page, scene, language);
    await setTheme(page, theme);
    await page.waitForTimeout(200);

    const { violations } = await new AxeBuilder({ page })
      .withTags(WCAG_TAGS)
      .disableRules(BROWSER_ONLY_RULES)
      .analyze();

    expect(
      violations.flatMap(({ id, nodes }) =>
        nodes.map(
          ({ html }) => `${id}: ${html.replace(/ (class|style)=".*?"/g, '').slice(0, 160)}`,
        ),
      ),
    ).toEqual([]);
  });
});
