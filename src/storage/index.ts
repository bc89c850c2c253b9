export type * from './accessors';
export * from './database';
export type * from './definitions';
export * from './migrations';
export * from './write-error';
