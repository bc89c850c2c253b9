import { router } from 'expo-router';
import { act, screen } from 'expo-router/testing-library';

import {
  advanceTimers,
  createPlatformApp,
  pressButton,
  renderApp,
} from '../../../../test/render-app';

async function renderDeviceInfo() {
  const app = createPlatformApp();
  await renderApp(app, '/device-info');
  await screen.findByText('Hardware');
  return app.ports;
}

describe('device info screen', () => {
  it('omits the battery health on iOS, which does not report it', async () => {
    const { platform } = await renderDeviceInfo();

    expect(screen.queryAllByText('Health')).toHaveLength(platform === 'android' ? 1 : 0);
  });

  it('copies the report and the sensor readings as text', async () => {
    const { clipboard } = await renderDeviceInfo();

    await pressButton('Copy as text');

    expect(clipboard.copiedTexts).toEqual([
      expect.stringMatching(/^Hardware\nModel: [^]+\n\nSensors\nAccelerometer: 9\.81 m\/s²\n/),
    ]);
  });

  it('shows a new sensor reading', async () => {
    const { deviceInfoProvider } = await renderDeviceInfo();

    await act(() => deviceInfoProvider.emitReadings({ accelerometer: 12.345 }));

    expect(screen.getByText('12.35 m/s²')).toBeOnTheScreen();
  });

  it('follows the battery while it is open', async () => {
    const { deviceInfoProvider } = await renderDeviceInfo();
    deviceInfoProvider.report = { ...deviceInfoProvider.report, batteryState: 'full' };

    await advanceTimers(5000);

    expect(screen.getAllByText('Fully charged')).not.toHaveLength(0);
  });

  it('stops the sensors when another screen covers it', async () => {
    const { deviceInfoProvider } = await renderDeviceInfo();
    expect(deviceInfoProvider.getSensorListenerCount()).toBe(1);

    await act(() => router.push('/about'));

    expect(deviceInfoProvider.getSensorListenerCount()).toBe(0);
  });

  it('recovers from a failed read on Retry', async () => {
    const app = createPlatformApp();
    jest.spyOn(app.ports.deviceInfoProvider, 'readReport').mockRejectedValueOnce(new Error());
    await renderApp(app, '/device-info');

    await pressButton('Retry');

    expect(await screen.findByText('Hardware')).toBeOnTheScreen();
  });
});
