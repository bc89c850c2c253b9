import type { ConfigPlugin } from 'expo/config-plugins';

const withInstalledApps: ConfigPlugin = (config) => config;

export default withInstalledApps;
