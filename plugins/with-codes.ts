import type { ConfigPlugin } from 'expo/config-plugins';

const withCodes: ConfigPlugin = (config) => config;

export default withCodes;
