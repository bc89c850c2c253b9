export * from './currency-codes.ts';
export * from './responses.ts';
