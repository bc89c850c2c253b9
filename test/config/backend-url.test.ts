import { assertBackendUrl } from '../../plugins/with-backend-url';
import { runExpoCli } from './introspect-config';

describe('the backend address', () => {
  it.each([
    undefined,
    '',
    'http://rates.example.com',
    'rates.example.com',
    'https://',
    'https://user:secret@rates.example.com',
    'https://rates.example.com?key=1',
  ])('fails a release build when it is %j', (backendUrl) => {
    const environment = { NODE_ENV: 'production', EXPO_PUBLIC_BACKEND_URL: backendUrl };

    expect(() => assertBackendUrl(environment)).toThrow('needs EXPO_PUBLIC_BACKEND_URL');
  });

  it.each([
    { NODE_ENV: 'production', EXPO_PUBLIC_BACKEND_URL: 'https://rates.example.com/v1' },
    { NODE_ENV: 'development' },
  ])('allows a build with %j', (environment) => {
    expect(() => assertBackendUrl(environment)).not.toThrow();
  });

  it('allows the widget runtime’s production bundle, which development builds also make', () => {
    const environment = {
      NODE_ENV: 'production',
      EXPO_OVERRIDE_METRO_CONFIG: '/app/node_modules/expo-widgets/metro.config.js',
    };

    expect(() => assertBackendUrl(environment)).not.toThrow();
  });

  it('stops the bundling command that Gradle and Xcode run for a release', () => {
    const cliArguments = ['export:embed', '--platform', 'android', '--dev', 'false'];
    const outputArguments = ['--bundle-output', 'build/release-check/index.bundle'];

    expect(() =>
      runExpoCli([...cliArguments, ...outputArguments], {
        NODE_ENV: undefined,
        EXPO_PUBLIC_BACKEND_URL: undefined,
      }),
    ).toThrow('A release build needs EXPO_PUBLIC_BACKEND_URL');
  });
});
