import type { ConfigPlugin } from 'expo/config-plugins';

const withPrivacy: ConfigPlugin = (config) => config;

export default withPrivacy;
