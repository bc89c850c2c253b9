export * from './fire-times.ts';
export * from './rule.ts';
