export * from './bankTransfer';
export * from './charges';
export * from './discount';
export * from './inputs';
export * from './routes';
export * from './shapes';
