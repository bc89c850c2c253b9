import type { ConfigPlugin } from 'expo/config-plugins';

const withWidget: ConfigPlugin = (config) => config;

export default withWidget;
