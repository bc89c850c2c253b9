import { introspectConfig } from './introspect-config';

const config = introspectConfig();

describe('app config', () => {
  it('requires Android 11', () => {
    expect(config.gradleProperties['android.minSdkVersion']).toBe('30');
  });

  it('disables Android cloud backup', () => {
    expect(config.application.$['android:allowBackup']).toBe('false');
  });
});
