import type { Page } from '@playwright/test';

export interface SceneContext {
  page: Page;
  /** Returns the text for the language in which the scene is open. */
  selectText(english: string, arabic: string): string;
}

/** One screen in one state. Every scene gets screenshots and an accessibility check. */
export interface Scene {
  name: string;
  path: string;
  scenario?: 'empty' | 'sample' | 'large';
  platform?: 'android' | 'ios';
  /** Brings the screen into the state, through the page or the fakes in `window.preview`. */
  prepare?(context: SceneContext): Promise<unknown>;
}

export const FONT_SCALE = Number(process.env.SCREENSHOT_FONT_SCALE ?? 1);

const SCENE_NOW = '2027-01-10T12:20:00Z';

export async function openScene(page: Page, scene: Scene, language: 'en' | 'ar'): Promise<void> {
  const { path, scenario = 'sample', platform = 'android' } = scene;
  const query = new URLSearchParams({
    scenario,
    platform,
    language,
    theme: 'light',
    now: SCENE_NOW,
    fontScale: String(FONT_SCALE),
  });
  await page.goto(`${path}${path.includes('?') ? '&' : '?'}${query}`);
  await page.getByRole('heading').first().waitFor();
  await scene.prepare?.({
    page,
    selectText: (english, arabic) => (language === 'en' ? english : arabic),
  });
}

export async function setTheme(page: Page, theme: 'light' | 'dark'): Promise<void> {
  await page.evaluate(
    (value) => window.preview.services.preferences.updatePreferences({ theme: value }),
    theme,
  );
}
