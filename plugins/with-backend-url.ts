import type { ConfigPlugin } from 'expo/config-plugins';

function isHttpsUrl(text: string): boolean {
  return URL.canParse(text) && /^https:\/\/[^\s@?#]+$/.test(text);
}

/** Expo sets `NODE_ENV` to `production` whenever it bundles for release. */
export function assertBackendUrl(environment: Record<string, string | undefined>): void {
  const backendUrl = environment.EXPO_PUBLIC_BACKEND_URL ?? '';
  // expo-widgets bundles its own runtime in production mode, also for a development build.
  const isWidgetBundle = environment.EXPO_OVERRIDE_METRO_CONFIG?.includes('expo-widgets') ?? false;
  if (environment.NODE_ENV === 'production' && !isWidgetBundle && !isHttpsUrl(backendUrl)) {
    throw new Error(
      'A release build needs EXPO_PUBLIC_BACKEND_URL to be the https:// address of the rates ' +
        `backend, without credentials or a query; received "${backendUrl}". See docs/backend.md.`,
    );
  }
}

/** Changes no native file. Expo evaluates plugins before it bundles, which makes this a gate. */
const withBackendUrl: ConfigPlugin = (config) => {
  assertBackendUrl(process.env);
  return config;
};

export default withBackendUrl;
