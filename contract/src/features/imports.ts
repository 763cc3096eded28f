export const importsErrors = {} as const;

export const importsRoutes = {};
