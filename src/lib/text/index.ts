export * from './direction.ts';
export * from './search.ts';
export * from './search-index.ts';
