export * from './discount';
export * from './ledger';
export * from './routes';
