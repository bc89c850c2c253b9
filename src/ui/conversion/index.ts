export * from './conversion-panel';
export * from './numeric-keypad';
export * from './use-keypad-entry';
