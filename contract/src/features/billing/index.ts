export * from './bankTransfer';
export * from './discount';
export * from './entries';
export * from './inputs';
export * from './routes';
export * from './shapes';
