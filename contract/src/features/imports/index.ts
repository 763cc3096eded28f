export * from './columns';

export const importsErrors = {} as const;

export const importsRoutes = {};
