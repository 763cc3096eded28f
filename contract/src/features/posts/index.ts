export * from './inputs';
export * from './routes';
export * from './shapes';
