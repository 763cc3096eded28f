export const groupsErrors = {} as const;

export const groupsRoutes = {};
