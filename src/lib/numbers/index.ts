export * from './format-decimal.ts';
export * from './parse-decimal.ts';
