export const familiesErrors = {} as const;

export const familiesRoutes = {};
