import { render, screen } from '@testing-library/react-native';
import { I18nextProvider } from 'react-i18next';

import { createTestApp } from '../../../test/builders/create-test-app';
import { installTurboModules } from '../../../test/native/install-native-modules';

const nativePicker = { open: jest.fn(), dismiss: jest.fn() };
installTurboModules({
  RNLocalize: { uses24HourClock: () => true },
  RNCTimePicker: nativePicker,
  RNCDatePicker: {},
  RNCMaterialDatePicker: {},
  RNCMaterialTimePicker: {},
});
const { AndroidTimePicker } = require('./android-time-picker');

async function renderPicker(languageCode = 'en') {
  const { i18n } = createTestApp({ languageCodes: [languageCode] }).services.localizer;
  const callbacks = { onConfirm: jest.fn(), onCancel: jest.fn() };
  await render(
    <I18nextProvider i18n={i18n}>
      <AndroidTimePicker title="Time" initialTime="02:30" {...callbacks} />
    </I18nextProvider>,
  );
  return callbacks;
}

beforeEach(() => {
  nativePicker.open.mockReset().mockReturnValue(new Promise(() => {}));
  nativePicker.dismiss.mockReset();
});

describe('AndroidTimePicker', () => {
  it('opens the dialog at initialTime in UTC, with the clock format of the device', async () => {
    await renderPicker();

    expect(nativePicker.open.mock.calls).toMatchObject([
      [{ value: Date.parse('2001-01-01T02:30Z'), timeZoneName: 'UTC', is24Hour: true }],
    ]);
  });

  it('labels the buttons in the language of the app', async () => {
    await renderPicker('ar');

    expect(nativePicker.open.mock.lastCall[0].dialogButtons).toMatchObject({
      positive: { label: 'تم' },
      negative: { label: 'إلغاء' },
    });
  });

  it('confirms the selected time', async () => {
    const timestamp = Date.parse('2001-01-01T23:05Z');
    nativePicker.open.mockResolvedValue({ action: 'timeSetAction', timestamp, utcOffset: 0 });

    const { onConfirm } = await renderPicker();

    expect(onConfirm).toHaveBeenCalledWith('23:05');
  });

  it('cancels when the dialog is dismissed', async () => {
    nativePicker.open.mockResolvedValue({ action: 'dismissedAction' });

    const { onCancel } = await renderPicker();

    expect(onCancel).toHaveBeenCalledTimes(1);
  });

  it('cancels when the dialog cannot open, so that it can be opened again', async () => {
    nativePicker.open.mockRejectedValue(new Error('E_NO_ACTIVITY'));

    const { onCancel } = await renderPicker();

    expect(onCancel).toHaveBeenCalledTimes(1);
  });

  it('closes the dialog when it is unmounted', async () => {
    await renderPicker();

    await screen.unmount();

    expect(nativePicker.dismiss).toHaveBeenCalledTimes(1);
  });
});
