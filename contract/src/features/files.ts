export const filesErrors = {} as const;

export const filesRoutes = {};
