export const privacyErrors = {} as const;

export const privacyRoutes = {};
