import type { ConfigPlugin } from 'expo/config-plugins';

const withTones: ConfigPlugin = (config) => config;

export default withTones;
