import { test } from '@playwright/test';

import { listScenes } from '../scenes/list-scenes';
import { openScene, setTheme } from '../scenes/scene';

const WIDTH = Number(process.env.SCREENSHOT_WIDTH ?? 390);
const HEIGHT = WIDTH < 360 ? 640 : 844;
const HIDE_RELOAD_BADGE = '.__expo_fast_refresh { display: none !important }';
const GAP = 12;
const ANIMATION_SETTLE_MS = 450;

test.use({ viewport: { width: WIDTH, height: HEIGHT } });

// Each file shows one scene four times: English and Arabic, each in the light and dark theme.
for (const scene of listScenes()) {
  test(scene.name, async ({ page }) => {
    const images = [];
    for (const language of ['en', 'ar'] as const) {
      await openScene(page, scene, language);
      for (const theme of ['light', 'dark'] as const) {
        await setTheme(page, theme);
        await page.waitForTimeout(ANIMATION_SETTLE_MS);
        const png = await page.screenshot({ style: HIDE_RELOAD_BADGE });
        images.push(`<img src="data:image/png;base64,${png.toString('base64')}">`);
      }
    }
    await page.goto('about:blank');
    await page.setViewportSize({ width: images.length * (WIDTH + GAP) - GAP, height: HEIGHT });
    await page.setContent(
      `<body style="margin:0;display:flex;gap:${GAP}px;background:#888">${images.join('')}`,
    );
    await page.screenshot({ path: `screenshots/${WIDTH}/${scene.name}.png` });
  });
}
