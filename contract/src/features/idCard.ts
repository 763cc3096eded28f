export const idCardErrors = {} as const;

export const idCardRoutes = {};
