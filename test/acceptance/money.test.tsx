import { act, fireEvent, screen } from 'expo-router/testing-library';

import { MS_PER_DAY } from '../../src/lib/calendar';
import { createPlatformApp, enterText, pressButton, pressControl, renderApp } from '../render-app';

const DIRECTION_ISOLATES = /[\u2066\u2069]/g;

/** Ignores the direction isolates around signed numbers, and the kind of space. */
function findText(text: string | RegExp) {
  return screen.findByText(text, {
    normalizer: (content) => content.replace(DIRECTION_ISOLATES, '').replace(/\s/g, ' '),
  });
}

async function pressDigits(digits: string) {
  for (const digit of digits) {
    await pressButton(digit);
  }
}

async function createAppWithPrices() {
  const app = createPlatformApp({ now: '2027-01-08T09:00+03:00' });
  await app.services.metals.priceCache.refresh();
  return app;
}

function createOfflineApp() {
  const app = createPlatformApp();
  app.ports.networkStatus.setValue(false);
  return app;
}

describe('currency', () => {
  it('converts offline from the cache, with a stale label and the fetch time', async () => {
    const app = await createAppWithPrices();
    app.ports.networkStatus.setValue(false);
    app.ports.clock.advanceTime(2 * MS_PER_DAY);
    await renderApp(app, '/currency');

    await pressDigits('100');

    expect(screen.getByText('364.00')).toBeOnTheScreen();
    expect(screen.getByText('Out of date')).toBeOnTheScreen();
    expect(screen.getByText('Rates as of Fri 8 Jan, 9:00 AM')).toBeOnTheScreen();
  });

  it('asks to connect once, and downloads the rates when the connection returns', async () => {
    const app = createOfflineApp();
    await renderApp(app, '/currency');
    expect(screen.getByText('Connect once to download rates')).toBeOnTheScreen();

    await act(() => app.ports.networkStatus.setValue(true));

    expect(await findText('3.64')).toBeOnTheScreen();
  });

  it('keeps converting and says so when the refresh on open fails', async () => {
    const app = await createAppWithPrices();
    app.ports.ratesBackend.state = 'failing';
    app.ports.clock.advanceTime(MS_PER_DAY);

    await renderApp(app, '/currency');

    expect(await findText('Couldn’t update rates')).toBeOnTheScreen();
    expect(screen.getByText('3.64')).toBeOnTheScreen();
  });

  it('swaps the two currencies', async () => {
    await renderApp(await createAppWithPrices(), '/currency');

    await pressButton('Swap');

    expect(screen.getByText('0.2747')).toBeOnTheScreen();
  });

  it('converts to a favorite that was found by its Arabic name', async () => {
    await renderApp(await createAppWithPrices(), '/currency');

    await pressButton('Edit favourites');
    await enterText('Search by name or code', 'جنيه مصري');
    await pressControl('checkbox', /Egyptian Pound/);
    await pressButton('Done');

    expect(screen.getByText('47.50')).toBeOnTheScreen();
  });
});

describe('gold', () => {
  it('shows the karat prices, silver, both nisab values and the 30-day change', async () => {
    await renderApp(createPlatformApp(), '/gold');

    for (const text of [
      '257.52',
      '245.81',
      '210.70',
      '3.52 QAR',
      '23,879 QAR',
      '2,096 QAR',
      '+3.5% in 30 days',
    ]) {
      expect(await findText(text)).toBeOnTheScreen();
    }
  });

  it('shows the cached price with its date when the refresh fails', async () => {
    const app = await createAppWithPrices();
    app.ports.ratesBackend.state = 'failing';
    app.ports.clock.advanceTime(2 * MS_PER_DAY);

    await renderApp(app, '/gold');

    expect(await findText('Updated Fri 8 Jan, 9:00 AM')).toBeOnTheScreen();
    expect(screen.getByText('257.52')).toBeOnTheScreen();
  });

  it('says that the price is unavailable offline without a cache', async () => {
    await renderApp(createOfflineApp(), '/gold');

    expect(screen.getByText('Price unavailable offline')).toBeOnTheScreen();
  });
});

describe('zakat', () => {
  it('shows 0 with a note when assets are below nisab', async () => {
    await renderApp(await createAppWithPrices(), '/zakat');

    await enterText('Cash and bank', '15000');

    expect(screen.getByText('0')).toBeOnTheScreen();
    expect(screen.getByText('Below nisab')).toBeOnTheScreen();
    expect(screen.getByText('Net 15,000 QAR is under the nisab of 23,879 QAR.')).toBeOnTheScreen();
  });

  it('is 2,000 QAR on 100,000 cash less 20,000 debts with a nisab of 25,000', async () => {
    const app = createPlatformApp();
    app.ports.ratesBackend.spot.xau = 2513.2111;
    await renderApp(app, '/zakat');

    await enterText('Cash and bank', '100,000');
    await enterText('Debts you owe', '20000');

    expect(await findText('2,000')).toBeOnTheScreen();
    expect(await findText('2.5% of a net 80,000 QAR. The nisab is 25,000 QAR.')).toBeOnTheScreen();
  });

  it('calculates with a typed gold price when none was ever downloaded', async () => {
    await renderApp(createOfflineApp(), '/zakat');

    await enterText('24K gold price', '٣٠٠');
    await pressButton('Add another karat');
    await pressControl('radio', 'Gold, 18K');
    await enterText('Gold, 18K', '200');

    expect(screen.getByText('1,125')).toBeOnTheScreen();
  });

  it('names the problem of an invalid amount instead of showing a result', async () => {
    await renderApp(await createAppWithPrices(), '/zakat');

    await enterText('Debts you owe', '1.2.3');

    expect(screen.getByText('Enter a number, such as 1,250.50.')).toBeOnTheScreen();
    expect(screen.getByText('—')).toBeOnTheScreen();
  });

  it('edits an amount without grouping, so that no comma becomes a decimal separator', async () => {
    await renderApp(await createAppWithPrices(), '/zakat');
    await enterText('Cash and bank', '62,000');

    await fireEvent(screen.getByLabelText('Cash and bank'), 'focus');

    expect(screen.getByLabelText('Cash and bank')).toHaveDisplayValue('62000');
  });

  it('adds cash in another currency at the cached rate', async () => {
    await renderApp(await createAppWithPrices(), '/zakat');

    await pressButton('Add another currency');
    await pressControl('radio', /US Dollar/);
    await enterText('US Dollar', '10000');

    expect(screen.getByText('910')).toBeOnTheScreen();
  });

  it('asks whether worn jewellery counts before it shows an amount', async () => {
    await renderApp(await createAppWithPrices(), '/zakat');
    await pressButton('Add worn jewellery');
    await pressControl('radio', 'Gold, 24K');
    await enterText('Gold, 24K (worn)', '100');
    expect(screen.getByText('Choose below whether worn jewellery counts.')).toBeOnTheScreen();

    await pressControl('radio', /Count it/);

    expect(screen.getByText('702.32')).toBeOnTheScreen();
  });

  it('restores a removed line with its amount on Undo', async () => {
    await renderApp(await createAppWithPrices(), '/zakat');
    await pressButton('Add another karat');
    await pressControl('radio', 'Gold, 21K');
    await enterText('Gold, 21K', '120');
    await pressButton('Remove Gold, 21K');

    await pressButton('Undo');

    expect(screen.getByLabelText('Gold, 21K')).toHaveDisplayValue('120');
  });

  it('lists a saved calculation by its Hijri date', async () => {
    await renderApp(await createAppWithPrices(), '/zakat');
    await enterText('Cash and bank', '40000');

    await pressButton('Save this calculation');
    await pressButton('Saved calculations');

    expect(
      await screen.findByRole('button', { name: /30 Rajab 1448.*1,000 QAR/ }),
    ).toBeOnTheScreen();
  });

  it('creates a Hijri yearly reminder from the hawl picker', async () => {
    const app = await createAppWithPrices();
    await renderApp(app, '/zakat');

    await pressButton(/Hawl reminder/);
    await pressButton('Next month');
    await fireEvent.press(screen.getByLabelText(/\b8 February/));

    expect(screen.getByText('1 Ramadan 1448 · 8 February')).toBeOnTheScreen();
    expect(app.services.reminders.alerts.listRecords()).toMatchObject([
      { repeat: 'hijriYearly', hijriMonth: 9, hijriDay: 1 },
    ]);
  });
});

describe('unit converter', () => {
  it('converts a negative temperature typed with the sign key', async () => {
    await renderApp(createPlatformApp(), '/units');

    await pressControl('radio', 'Temperature');
    await pressButton('Swap');
    await pressButton('Plus or minus');
    await pressDigits('65');

    expect(await findText('-53.8889')).toBeOnTheScreen();
  });

  it('shows no result for 0 km/L', async () => {
    await renderApp(createPlatformApp(), '/units');

    await pressControl('radio', 'Fuel economy');
    await pressDigits('0');

    expect(screen.getByText('—')).toBeOnTheScreen();
  });

  it('copies the result without grouping', async () => {
    const app = createPlatformApp();
    await renderApp(app, '/units');
    await pressDigits('450');

    await pressButton('1,476.38');

    expect(app.ports.clipboard.copiedTexts).toEqual(['1476.38']);
  });
});
