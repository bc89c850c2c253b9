import type { ConfigPlugin } from 'expo/config-plugins';

const withFiles: ConfigPlugin = (config) => config;

export default withFiles;
