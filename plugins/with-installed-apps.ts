import { AndroidConfig, type ConfigPlugin } from 'expo/config-plugins';

const QUERY_ALL_PACKAGES = 'android.permission.QUERY_ALL_PACKAGES';
const MANAGE_EXTERNAL_STORAGE = 'android.permission.MANAGE_EXTERNAL_STORAGE';

/**
 * Declares the permission that lists installed apps, or, with `EXPO_PUBLIC_STORE_BUILD=1`, blocks
 * both permissions that Google Play restricts. Must follow every plugin that declares either one.
 */
const withInstalledApps: ConfigPlugin = (config) => {
  const { withBlockedPermissions, withPermissions } = AndroidConfig.Permissions;
  if (process.env.EXPO_PUBLIC_STORE_BUILD === '1') {
    return withBlockedPermissions(config, [MANAGE_EXTERNAL_STORAGE, QUERY_ALL_PACKAGES]);
  }
  return withPermissions(config, [QUERY_ALL_PACKAGES]);
};

export default withInstalledApps;
