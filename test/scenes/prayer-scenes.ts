import type { Scene } from './scene';

export const scenes: Scene[] = [
  { name: 'prayer-times', path: '/prayer-times' },
  { name: 'prayer-times-no-location', path: '/prayer-times', scenario: 'empty' },
  {
    name: 'prayer-times-month',
    path: '/prayer-times',
    prepare: ({ page }) =>
      page
        .getByRole('heading')
        .last()
        .evaluate((heading) => heading.scrollIntoView({ block: 'start' })),
  },
  {
    name: 'prayer-times-adjustments',
    path: '/prayer-times',
    prepare: async ({ page, selectText }) => {
      await page.getByRole('button', { name: selectText('Adjust times', 'ضبط المواقيت') }).click();
      await page.getByRole('button', { name: selectText('Decrease Fajr', 'إنقاص الفجر') }).click();
    },
  },
  {
    name: 'prayer-times-travel',
    path: '/prayer-times',
    prepare: ({ page }) =>
      page.evaluate(() => {
        window.preview.ports.clock.setTimeZone('Europe/London');
        window.preview.ports.appLifecycle.enterForeground();
      }),
  },
  { name: 'prayer-location', path: '/prayer-location' },
  {
    name: 'prayer-location-no-match',
    path: '/prayer-location',
    prepare: ({ page, selectText }) =>
      page.getByRole('searchbox').fill(selectText('Atlantis', 'أطلانتس')),
  },
  {
    name: 'prayer-location-denied',
    path: '/prayer-location',
    scenario: 'empty',
    prepare: async ({ page, selectText }) => {
      await page.evaluate(() => (window.preview.ports.locationPermission.dialogResult = 'denied'));
      await page
        .getByRole('button', { name: selectText('Use my approximate', 'استخدام موقعي') })
        .click();
      await page.getByRole('button', { name: selectText('Continue', 'متابعة') }).click();
    },
  },
  {
    name: 'settings-hijri',
    path: '/settings',
    prepare: ({ page, selectText }) =>
      page.getByRole('button', { name: selectText('Hijri date', 'التاريخ الهجري') }).click(),
  },
];
