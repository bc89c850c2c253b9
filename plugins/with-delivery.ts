import type { ConfigPlugin } from 'expo/config-plugins';

const withDelivery: ConfigPlugin = (config) => config;

export default withDelivery;
