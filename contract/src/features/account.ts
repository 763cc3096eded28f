export const accountErrors = {} as const;

export const accountRoutes = {};
