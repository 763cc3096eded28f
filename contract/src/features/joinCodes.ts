export const joinCodesErrors = {} as const;

export const joinCodesRoutes = {};
