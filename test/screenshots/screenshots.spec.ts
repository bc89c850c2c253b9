import { test } from '@playwright/test';

import { listScenes } from '../scenes/list-scenes';
import { FONT_SCALE, openScene, setTheme } from '../scenes/scene';

const PHONES = [
  { width: 390, height: 844, insets: { top: 47, bottom: 24 } },
  { width: 430, height: 932, insets: { top: 59, bottom: 34 } },
  { width: 320, height: 640, insets: { top: 20, bottom: 0 } },
];
const DIRECTORY_SUFFIX = FONT_SCALE === 1 ? '' : `-text-${FONT_SCALE}x`;
const HIDE_RELOAD_BADGE = '.__expo_fast_refresh { display: none !important }';
const GAP = 12;
const ANIMATION_SETTLE_MS = 450;

const selectedPhones = PHONES.filter(({ width }) =>
  [undefined, String(width)].includes(process.env.SCREENSHOT_WIDTH),
);

/** Approximates the system text size with the default limit of `Text`, but without shrink-to-fit. */
function scaleText(fontScale) {
  for (const { style } of document.querySelectorAll<HTMLElement>('[style*="font-size"]')) {
    const scale = parseFloat(style.fontSize) >= 32 ? Math.min(fontScale, 1.3) : fontScale;
    style.fontSize = `${parseFloat(style.fontSize) * scale}px`;
    style.lineHeight = `${parseFloat(style.lineHeight) * scale}px`;
  }
}

async function emulatePhone(page, session, { width, height, insets }) {
  await session.send('Emulation.setSafeAreaInsetsOverride', { insets });
  await page.setViewportSize({ width, height });
}

async function saveSideBySide(page, pngs, { width, height }, sceneName) {
  const images = pngs.map((png) => `<img src="data:image/png;base64,${png.toString('base64')}">`);
  await page.setViewportSize({ width: images.length * (width + GAP) - GAP, height });
  await page.setContent(
    `<body style="margin:0;display:flex;gap:${GAP}px;background:#888">${images.join('')}`,
  );
  await page.screenshot({ path: `screenshots/${width}${DIRECTORY_SUFFIX}/${sceneName}.png` });
}

// Each file shows one scene four times: English and Arabic, each in the light and dark theme.
for (const scene of listScenes()) {
  test(scene.name, async ({ page }) => {
    const session = await page.context().newCDPSession(page);
    const pngsByPhone = new Map(selectedPhones.map((phone) => [phone, []]));
    for (const language of ['en', 'ar'] as const) {
      await emulatePhone(page, session, selectedPhones[0]);
      await openScene(page, scene, language);
      await page.evaluate(scaleText, FONT_SCALE);
      // One page load serves every width, because loading the app costs more than resizing it.
      for (const [phone, pngs] of pngsByPhone) {
        await emulatePhone(page, session, phone);
        for (const theme of ['light', 'dark'] as const) {
          await setTheme(page, theme);
          await page.waitForTimeout(ANIMATION_SETTLE_MS);
          pngs.push(await page.screenshot({ style: HIDE_RELOAD_BADGE }));
        }
      }
    }
    await page.goto('about:blank');
    for (const [phone, pngs] of pngsByPhone) {
      await saveSideBySide(page, pngs, phone, scene.name);
    }
  });
}
