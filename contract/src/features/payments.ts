export const paymentsErrors = {} as const;

export const paymentsRoutes = {};
