import { createTestApp } from '../../../../test/builders/create-test-app';
import { describeDevice, describeSensors, formatSectionsAsText } from './describe-device';

function createContext(language = 'en') {
  const { localizer } = createTestApp({ languageCodes: [language] }).services;
  const t = localizer.i18n.getFixedT(null, 'deviceInfo');
  return { t, formatter: localizer.getFormatter(), platform: 'android' } as const;
}

const context = createContext();
const formatReport = (report) => formatSectionsAsText(describeDevice(report, context), context);

describe('describeDevice', () => {
  it('has no section for a device that reports nothing', () => {
    expect(describeDevice({}, context)).toEqual([]);
  });

  it.each([
    [{ coreCount: 6 }, 'Hardware\nProcessor: 6 cores'],
    [{ processor: 'EX-8300', coreCount: 9 }, 'Hardware\nProcessor: EX-8300 · 9 cores'],
    [
      { display: { widthPx: 1080, heightPx: 2400, maxRefreshRateHz: 120.00001 } },
      'Hardware\nDisplay: 1080 × 2400 · 120\u00a0Hz',
    ],
    [{ osVersion: '16', apiLevel: 36 }, 'System\nAndroid: 16 (API 36)'],
    [{ securityPatchDate: '2026-12-05' }, 'System\nSecurity update: 5 Dec 2026'],
    [{ uptimeMs: 125 * 60_000 }, 'System\nLast restart: 2 h 5 min ago'],
    [{ uptimeMs: 77 * 3_600_000 }, 'System\nLast restart: 3 days ago'],
    [{ availableStorageBytes: 0 }, 'Memory and storage\nAvailable storage: 0\u00a0B'],
    [{ batteryLevel: 0 }, 'Battery\nLevel: 0%'],
    [{ batteryTemperatureCelsius: -3.5 }, 'Battery\nTemperature: -3.5 °C'],
    [{ isLowPowerMode: false }, 'Battery\nPower saving: Off'],
  ])('describes only %j', (report, expectedText) => {
    expect(formatReport(report)).toBe(expectedText);
  });

  it('uses the Arabic dual for two cores', () => {
    const [hardware] = describeDevice({ coreCount: 2 }, createContext('ar'));

    expect(hardware.rows).toEqual([{ label: 'المعالج', value: 'نواتان' }]);
  });
});

describe('describeSensors', () => {
  it('shows a reading of zero and omits one that is not a number', () => {
    const { rows } = describeSensors({ light: 0, pressure: NaN }, context);

    expect(rows).toEqual([{ label: 'Light', value: '0 lx' }]);
  });
});
