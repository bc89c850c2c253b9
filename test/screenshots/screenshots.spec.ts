import { test } from '@playwright/test';

import { listScenes } from '../scenes/list-scenes';
import { FONT_SCALE, openScene, setTheme } from '../scenes/scene';

const WIDTH = Number(process.env.SCREENSHOT_WIDTH ?? 390);
const HEIGHT = WIDTH < 360 ? 640 : 844;
const SAFE_AREA_INSETS = WIDTH < 360 ? { top: 20, bottom: 0 } : { top: 47, bottom: 24 };
const OUTPUT_DIRECTORY = `screenshots/${WIDTH}${FONT_SCALE === 1 ? '' : `-text-${FONT_SCALE}x`}`;
const HIDE_RELOAD_BADGE = '.__expo_fast_refresh { display: none !important }';
const GAP = 12;
const ANIMATION_SETTLE_MS = 450;

test.use({ viewport: { width: WIDTH, height: HEIGHT } });

/** Approximates the system text size with the default limit of `Text`, but without shrink-to-fit. */
function scaleText(fontScale) {
  for (const { style } of document.querySelectorAll<HTMLElement>('[style*="font-size"]')) {
    const scale = parseFloat(style.fontSize) >= 32 ? Math.min(fontScale, 1.3) : fontScale;
    style.fontSize = `${parseFloat(style.fontSize) * scale}px`;
    style.lineHeight = `${parseFloat(style.lineHeight) * scale}px`;
  }
}

// Each file shows one scene four times: English and Arabic, each in the light and dark theme.
for (const scene of listScenes()) {
  test(scene.name, async ({ page }) => {
    const session = await page.context().newCDPSession(page);
    await session.send('Emulation.setSafeAreaInsetsOverride', { insets: SAFE_AREA_INSETS });
    const images = [];
    for (const language of ['en', 'ar'] as const) {
      await openScene(page, scene, language);
      await page.evaluate(scaleText, FONT_SCALE);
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
    await page.screenshot({ path: `${OUTPUT_DIRECTORY}/${scene.name}.png` });
  });
}
