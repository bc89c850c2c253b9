export * from './direction.ts';
export * from './search.ts';
