import type { Scene, SceneContext } from './scene';
import { pressButton } from './scene-actions';

const MS_PER_HOUR = 3_600_000;

async function pressDigits({ page }: SceneContext, digits: string) {
  for (const digit of digits) {
    await page.getByRole('button', { name: digit, exact: true }).click();
  }
}

async function fillAmount(context: SceneContext, labels: [string, string], text: string) {
  const field = context.page.getByRole('textbox', { name: context.selectText(...labels) });
  // Focus removes the grouping, which would cancel the selection that `fill` replaces.
  await field.focus();
  await field.fill(text);
  await field.blur();
}

/** Takes the device offline, then moves the clock past the cache's lifetime. */
async function expireOffline({ page }: SceneContext) {
  await page.evaluate((durationMs) => {
    window.preview.ports.networkStatus.setValue(false);
    window.preview.ports.clock.advanceTime(durationMs);
  }, 54 * MS_PER_HOUR);
}

async function failRefresh({ page }: SceneContext) {
  await page.evaluate(async () => {
    window.preview.ports.ratesBackend.state = 'failing';
    await window.preview.services.currency.rateCache.refresh();
    await window.preview.services.metals.priceCache.refresh();
  });
}

/** Opens a tool from the Tools tab before anything has been downloaded. */
function openWithoutCache(tileNames: [string, string], condition: 'offline' | 'stalled') {
  return {
    path: '/tools',
    scenario: 'empty',
    async prepare(context: SceneContext) {
      await context.page.evaluate((state) => {
        window.preview.ports.networkStatus.setValue(state !== 'offline');
        window.preview.ports.ratesBackend.state = 'stalled';
      }, condition);
      await pressButton(context, ...tileNames);
    },
  } as const;
}

async function addCurrencyAndJewellery(context: SceneContext) {
  await pressButton(context, 'Add another currency', 'إضافة عملة أخرى');
  await context.page.getByRole('radio', { name: 'USD' }).click();
  await fillAmount(context, ['US Dollar', 'دولار أمريكي'], '4500');
  await pressButton(context, 'Add worn jewellery', 'إضافة حليّ الزينة');
  await context.page.getByRole('radio', { name: '22' }).click();
  await fillAmount(context, ['(worn)', '(حليّ)'], '64');
}

const CASH_LABELS: [string, string] = ['Cash and bank', 'النقد والأرصدة'];

export const scenes: Scene[] = [
  { name: 'units', path: '/units', prepare: (context) => pressDigits(context, '450') },
  {
    name: 'units-temperature',
    path: '/units',
    async prepare(context) {
      const name = context.selectText('Temperature', 'الحرارة');
      await context.page.getByRole('radio', { name }).click();
      await pressButton(context, 'Plus or minus', 'موجب أو سالب');
      await pressDigits(context, '300');
    },
  },
  {
    name: 'units-picker',
    path: '/units',
    prepare: (context) => pressButton(context, 'To:', 'إلى:'),
  },
  {
    name: 'units-long-amount',
    path: '/units',
    prepare: (context) => pressDigits(context, '987654321012'),
  },
  { name: 'currency', path: '/currency', prepare: (context) => pressDigits(context, '100') },
  { name: 'currency-stale', path: '/currency', prepare: expireOffline },
  { name: 'currency-failed', path: '/currency', prepare: failRefresh },
  {
    name: 'currency-no-rate',
    path: '/currency',
    prepare: ({ page }) =>
      page.evaluate(() => window.preview.services.currency.selectCurrency('to', 'SYP')),
  },
  { name: 'currency-never-fetched', ...openWithoutCache(['Currency', 'العملات'], 'offline') },
  { name: 'currency-loading', ...openWithoutCache(['Currency', 'العملات'], 'stalled') },
  {
    name: 'currency-picker',
    path: '/currency',
    prepare: (context) => pressButton(context, 'To:', 'إلى:'),
  },
  {
    name: 'currency-picker-no-match',
    path: '/currency',
    async prepare(context) {
      await pressButton(context, 'Edit favourites', 'تعديل المفضلة');
      await context.page.getByRole('searchbox').fill(context.selectText('bitcoin', 'بتكوين'));
    },
  },
  { name: 'gold', path: '/gold' },
  { name: 'gold-stale', path: '/gold', prepare: expireOffline },
  { name: 'gold-failed', path: '/gold', prepare: failRefresh },
  {
    name: 'gold-without-history',
    path: '/gold',
    prepare: ({ page }) =>
      page.evaluate(() => {
        window.preview.ports.ratesBackend.historyPermilles = [1000];
        return window.preview.services.metals.priceCache.refresh();
      }),
  },
  { name: 'gold-unavailable', ...openWithoutCache(['Gold', 'الذهب'], 'offline') },
  { name: 'gold-loading', ...openWithoutCache(['Gold', 'الذهب'], 'stalled') },
  { name: 'zakat', path: '/zakat' },
  {
    name: 'zakat-below-nisab',
    path: '/zakat',
    scenario: 'empty',
    prepare: (context) => fillAmount(context, CASH_LABELS, '15000'),
  },
  {
    name: 'zakat-invalid',
    path: '/zakat',
    prepare: (context) => fillAmount(context, CASH_LABELS, '62.000.5'),
  },
  {
    name: 'zakat-several-karats-stale',
    path: '/zakat',
    async prepare(context) {
      await expireOffline(context);
      await pressButton(context, 'Add another karat', 'إضافة عيار آخر');
      await context.page.getByRole('radio', { name: '18' }).click();
      await fillAmount(context, CASH_LABELS, '1250000000');
    },
  },
  { name: 'zakat-jewellery-undecided', path: '/zakat', prepare: addCurrencyAndJewellery },
  {
    name: 'zakat-jewellery-exempt',
    path: '/zakat',
    async prepare(context) {
      await addCurrencyAndJewellery(context);
      const name = context.selectText('Leave it out', 'لا تُحتسب');
      await context.page.getByRole('radio', { name }).click();
    },
  },
  { name: 'zakat-manual-price', ...openWithoutCache(['Zakat', 'الزكاة'], 'offline') },
  { name: 'zakat-loading', ...openWithoutCache(['Zakat', 'الزكاة'], 'stalled') },
  {
    name: 'zakat-breakdown',
    path: '/zakat',
    prepare: ({ page, selectText }) =>
      page
        .getByRole('button', { name: selectText('Save this calculation', 'حفظ هذا الحساب') })
        .scrollIntoViewIfNeeded(),
  },
  {
    name: 'zakat-hawl-picker',
    path: '/zakat',
    prepare: (context) => pressButton(context, 'Hawl reminder', 'تذكير الحول'),
  },
  { name: 'zakat-history', path: '/zakat/history' },
  { name: 'zakat-history-empty', path: '/zakat/history', scenario: 'empty' },
  {
    name: 'zakat-history-entry',
    path: '/zakat/history',
    prepare: (context) => pressButton(context, '1447', '1447'),
  },
];
