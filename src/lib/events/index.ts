export * from './emitter.ts';
export * from './observable-value.ts';
