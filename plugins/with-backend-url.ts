import type { ConfigPlugin } from 'expo/config-plugins';

const withBackendUrl: ConfigPlugin = (config) => config;

export default withBackendUrl;
