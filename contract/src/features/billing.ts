export const billingErrors = {} as const;

export const billingRoutes = {};
