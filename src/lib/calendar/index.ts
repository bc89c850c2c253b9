export * from './hijri.ts';
export * from './local-date.ts';
export * from './time-zone.ts';
