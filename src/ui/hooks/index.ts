// These hooks import no React Native code, so a feature's index.ts can use them and load in Node.
export * from './use-current-time';
export * from './use-localizer';
export * from './use-permission';
export * from './use-required-context';
export * from './use-subscriptions';
export * from './use-ui-ports';
