export * from './run-in-batches.ts';
export * from './run-pipelined.ts';
export * from './serialize-runs.ts';
export * from './split-into-batches.ts';
export * from './wait-for-all.ts';
export * from './yield-to-event-loop.ts';
