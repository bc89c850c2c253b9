import { screen } from 'expo-router/testing-library';

import { selectCity } from '../../../../test/builders/reminders';
import {
  createPlatformApp,
  enterText,
  pressButton,
  pressControl,
  renderApp,
} from '../../../../test/render-app';

async function requestApproximateLocation() {
  await pressButton(/Use my approximate location/);
  await pressButton('Continue');
}

describe('prayer location', () => {
  it('takes the customary method of the chosen city', async () => {
    await renderApp(createPlatformApp(), '/prayer-location');

    await enterText('Search for a city', 'مكه');
    await pressControl('radio', /^Makkah/);
    await pressButton('Clear');

    expect(screen.getByText('Umm al-Qura (Makkah)')).toBeOnTheScreen();
  });

  it('keeps a chosen method for another city of the same country', async () => {
    const app = createPlatformApp();
    selectCity(app, 'qa-doha');
    await renderApp(app, '/prayer-location');

    await pressButton(/^Method/);
    await pressControl('radio', 'Kuwait');
    await pressControl('radio', /^Al Khor/);

    expect(app.services.prayer.settings.getValue()).toMatchObject({
      cityId: 'qa-alkhor',
      method: 'kuwait',
    });
  });

  it('names the query when no city matches', async () => {
    await renderApp(createPlatformApp(), '/prayer-location');

    await enterText('Search for a city', 'Atlantis');

    expect(screen.getByText('Nothing matches “Atlantis”')).toBeOnTheScreen();
  });

  it('stores the approximate location rounded to two decimals', async () => {
    const app = createPlatformApp();
    await renderApp(app, '/prayer-location');

    await requestApproximateLocation();

    expect(await screen.findByText('Near Al Rayyan')).toBeOnTheScreen();
    expect(app.services.prayer.settings.getValue()).toMatchObject({
      cityId: null,
      lat: 25.32,
      lon: 51.44,
      method: 'qatar',
    });
  });

  it('offers the system settings when location access is denied', async () => {
    const app = createPlatformApp();
    app.ports.locationPermission.dialogResult = 'denied';
    await renderApp(app, '/prayer-location');

    await requestApproximateLocation();
    await pressButton('Open settings');

    expect(app.ports.locationPermission.openSettingsCount).toBe(1);
  });

  it('says so when the device has no position', async () => {
    const app = createPlatformApp();
    app.ports.locationProvider.position = null;
    await renderApp(app, '/prayer-location');

    await requestApproximateLocation();

    expect(await screen.findByText('Couldn’t find your location')).toBeOnTheScreen();
  });

  it('labels times at a high latitude as estimates', async () => {
    const app = createPlatformApp({ now: '2027-06-21T12:00+02:00', timeZone: 'Europe/Oslo' });
    selectCity(app, 'no-tromso');

    await renderApp(app);

    expect(screen.getByText(/Tromsø · Estimated/)).toBeOnTheScreen();
  });
});
