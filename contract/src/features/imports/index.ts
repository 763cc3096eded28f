export * from './columns';
export * from './options';
export * from './preview';
export * from './routes';
