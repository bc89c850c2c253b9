import { execFileSync } from 'node:child_process';

describe.each(['Asia/Qatar', 'America/Los_Angeles', 'Pacific/Kiritimati'])(
  'on a device in %s',
  (deviceTimeZone) => {
    let accuracy;
    beforeAll(() => {
      const scriptPath = require.resolve('./measure-calendar-accuracy.ts');
      const env = { ...process.env, TZ: deviceTimeZone };
      accuracy = JSON.parse(
        execFileSync(process.execPath, ['--import=tsx', scriptPath], { env, encoding: 'utf8' }),
      );
    });

    it.each([
      ['doha', 1],
      ['makkah', 1],
      ['dubai', 1],
      ['london', 1],
      ['kuwait', 2],
    ])('keeps every time of the %s timetable within %i min', (city, toleranceMin) => {
      expect(accuracy[city].maxErrorMin).toBeLessThanOrEqual(toleranceMin);
    });

    it('matches at least 90% of the Doha timetable exactly', () => {
      expect(accuracy.doha.exactFraction).toBeGreaterThanOrEqual(0.9);
    });

    it('matches the first and last day of every Hijri month', () => {
      expect(accuracy.hijri).toEqual({ rowCount: 372, wrongRows: [] });
    });

    it('resolves every daylight-saving gap and overlap', () => {
      expect(accuracy.transitions).toEqual({ rowCount: 120, wrongRows: [] });
    });
  },
);
