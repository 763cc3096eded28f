export const makeupsErrors = {} as const;

export const makeupsRoutes = {};
