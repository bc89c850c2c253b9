import { act, screen } from 'expo-router/testing-library';

import { advanceClockTo, listDeliveryTimes } from '../../../../test/builders/create-test-app';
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

describe('prayer times', () => {
  async function renderInDoha(route, now = '2027-01-15T09:00+03:00') {
    const app = createPlatformApp({ now });
    selectCity(app, 'qa-doha');
    await renderApp(app, route);
    return app;
  }

  async function travelToLondon({ ports }) {
    ports.clock.setTimeZone('Europe/London');
    await act(async () => ports.appLifecycle.enterForeground());
  }

  it('opens from the next-prayer banner, with sunrise', async () => {
    await renderInDoha('/');

    await pressButton(/^Jumu’ah 11:43 AM/);

    expect(await screen.findByText('6:21 AM')).toBeOnTheScreen();
  });

  it('lists every day of the month', async () => {
    await renderInDoha('/prayer-times');

    await pressButton('Next month');

    expect(screen.getAllByLabelText(/ Feb · Fajr /)).toHaveLength(28);
  });

  it('applies a minute adjustment', async () => {
    await renderInDoha('/prayer-times');

    await pressButton('Adjust times');
    await enterText('Maghrib', '-٢');
    await pressButton('Save');

    expect(screen.getByText('5:05 PM')).toBeOnTheScreen();
  });

  it('schedules all five prayers with one tap', async () => {
    const app = await renderInDoha('/prayer-times', '2027-01-15T01:00+03:00');

    await pressButton('Add alerts for all five');
    await act(() => advanceClockTo(app, '2027-01-16T01:00+03:00'));

    const expectedTimes = ['05:00', '11:43', '14:45', '17:07', '18:37'];
    expect(listDeliveryTimes(app)).toEqual(
      expectedTimes.map((time) => new Date(`2027-01-15T${time}+03:00`)),
    );
  });

  it('keeps the city’s instant and name after travel', async () => {
    const app = await renderInDoha('/', '2027-01-15T13:00Z');

    await travelToLondon(app);

    expect(screen.getByRole('button', { name: /^Maghrib 2:07 PM.*Doha$/ })).toBeOnTheScreen();
  });

  it('offers to change the city after travel', async () => {
    await travelToLondon(await renderInDoha('/'));

    await pressButton('Change city');

    expect(await screen.findByRole('heading', { name: 'Prayer location' })).toBeOnTheScreen();
  });

  it('withdraws the offer once the city is kept', async () => {
    await travelToLondon(await renderInDoha('/'));

    await pressButton('Keep');

    expect(screen.queryByText('You’re in another time zone')).not.toBeOnTheScreen();
  });
});
