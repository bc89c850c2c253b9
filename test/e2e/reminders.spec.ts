import { expect, test } from '@playwright/test';

const NOW = '2027-01-10T12:20:00Z';

test.describe('in the framed preview', () => {
  test.use({ viewport: { width: 1000, height: 900 } });

  test('a time reminder fires, snoozes and is completed in English', async ({ page }) => {
    await page.goto(`/?scenario=empty&language=en&platform=android&now=${NOW}`);
    const app = page.frameLocator('iframe');
    await app.getByRole('button', { name: 'Add reminder' }).click();
    await app.getByLabel('Title').fill('Call the garage');
    await app.getByRole('button', { name: 'Add alert' }).click();
    await expect(app.getByRole('heading', { name: 'Alert', exact: true })).toBeVisible();
    await app.getByRole('button', { name: 'Save' }).click();
    await expect(app.getByText('Once at 4:00 PM')).toBeVisible();
    await app.getByRole('button', { name: 'Save' }).click();
    await app.getByRole('button', { name: 'Continue' }).click();

    await page.getByRole('button', { name: 'Skip to next notification' }).click();
    await page.getByRole('button', { name: 'Snooze 10 min' }).click();
    await expect(app.getByText('Snoozed until 4:10 PM')).toBeVisible();
    await page.getByRole('button', { name: 'Skip to next notification' }).click();
    await page.getByRole('button', { name: 'Done' }).click();

    await expect(app.getByRole('heading', { name: 'Finished' })).toBeVisible();
  });

  test('a prayer reminder fires in Arabic', async ({ page }) => {
    await page.goto(`/?scenario=empty&language=ar&platform=ios&now=${NOW}`);
    const app = page.frameLocator('iframe');
    await app.getByRole('button', { name: 'أذكار المساء' }).click();
    await app.getByRole('button', { name: 'اختيار', exact: true }).click();
    await app.getByRole('radio', { name: 'الدوحة' }).click();
    await app.getByRole('button', { name: 'رجوع' }).click();
    await app.getByRole('button', { name: 'حفظ' }).click();
    await app.getByRole('button', { name: 'متابعة' }).click();

    await page.getByRole('button', { name: 'Skip to next notification' }).click();

    await expect(page.getByText('Clock: 2027-01-10 16:49')).toBeVisible();
    await expect(page.getByRole('article')).toContainText('أذكار المساء');
  });
});

test('a reminder survives a reload', async ({ page }) => {
  await page.goto('/reminder/new?language=en');
  await page.getByLabel('Title').fill('Renew passport');
  await page.getByRole('button', { name: 'Save' }).click();
  await page.getByRole('heading', { name: 'Without alerts' }).waitFor();

  await page.reload();

  await expect(page.getByText('Renew passport')).toBeVisible({ timeout: 30_000 });
});

test('dragging a handle reorders the categories', async ({ page }) => {
  await page.goto(`/categories?scenario=empty&language=en&now=${NOW}`);
  const handle = await page.getByTestId('drag-handle-home').boundingBox();

  await page.mouse.move(handle.x + 20, handle.y + 20);
  await page.mouse.down();
  await page.mouse.move(handle.x + 20, handle.y + 130, { steps: 20 });
  await page.mouse.up();

  await expect(page.getByText(/^(Home|Worship|Health)$/)).toHaveText(['Worship', 'Health', 'Home']);
});
