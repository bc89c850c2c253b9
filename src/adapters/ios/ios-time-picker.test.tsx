import { fireEvent, render, screen } from 'expo-router/testing-library';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';

import { createFakeViewPorts } from '../../../dev/fakes/create-fake-view-ports';
import { createPlatformApp, pressButton } from '../../../test/render-app';
import { AppProviders } from '../../bootstrap/app-providers';
import { IosTimePicker } from './ios-time-picker';

async function renderPicker(languageCode = 'en') {
  const { ports, services } = createPlatformApp({ languageCodes: [languageCode] });
  const callbacks = { onConfirm: jest.fn(), onCancel: jest.fn() };
  await services.scheduling.reconcile();
  await render(
    <AppProviders ports={{ ...ports, ...createFakeViewPorts(ports) }} services={services}>
      <SafeAreaInsetsContext value={{ top: 0, right: 0, bottom: 0, left: 0 }}>
        <IosTimePicker title="Time" initialTime="02:30" {...callbacks} />
      </SafeAreaInsetsContext>
    </AppProviders>,
  );
  return { ...callbacks, wheel: screen.getByTestId('time-wheel') };
}

describe('IosTimePicker', () => {
  it('shows initialTime in UTC', async () => {
    const { wheel } = await renderPicker();

    expect(wheel.props).toMatchObject({
      date: Date.parse('2001-01-01T02:30Z'),
      timeZoneName: 'UTC',
      mode: 'time',
    });
  });

  it('requests Western digits in Arabic', async () => {
    const { wheel } = await renderPicker('ar');

    expect(wheel.props.locale).toBe('ar@numbers=latn');
  });

  it('confirms the time on the wheel with Done', async () => {
    const { wheel, onConfirm } = await renderPicker();

    await fireEvent(wheel, 'change', {
      nativeEvent: { timestamp: Date.parse('2001-01-01T23:05Z') },
    });
    await pressButton('Done');

    expect(onConfirm.mock.calls).toEqual([['23:05']]);
  });

  it('cancels when the sheet is closed', async () => {
    const { onCancel } = await renderPicker();

    await fireEvent(screen.getByRole('button', { name: 'Close' }), 'accessibilityAction');

    expect(onCancel).toHaveBeenCalledTimes(1);
  });
});
