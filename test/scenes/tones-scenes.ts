import type { Scene, SceneContext } from './scene';

async function selectTone({ page, selectText }: SceneContext) {
  await page.getByRole('button', { name: selectText('Tone', 'النغمة') }).click();
  await page.getByRole('radio', { name: selectText('Lantern', 'فانوس') }).click();
}

export const scenes: Scene[] = [
  { name: 'tone-picker', path: '/reminder/new', prepare: selectTone },
  {
    name: 'tone-picker-failed',
    path: '/reminder/new',
    prepare: async (context) => {
      await selectTone(context);
      await context.page.evaluate(() => window.preview.ports.tonePlayer.failPlayback());
    },
  },
];
