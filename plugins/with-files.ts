import { AndroidConfig, type ConfigPlugin } from 'expo/config-plugins';

/** The file manager and the cleaner need all-files access; the pickers need no permission. */
const withFiles: ConfigPlugin = (config) =>
  AndroidConfig.Permissions.withPermissions(config, ['android.permission.MANAGE_EXTERNAL_STORAGE']);

export default withFiles;
