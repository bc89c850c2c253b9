export * from './run-in-batches.ts';
export * from './serialize-runs.ts';
export * from './yield-to-event-loop.ts';
