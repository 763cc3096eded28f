export const trialErrors = {} as const;

export const trialRoutes = {};
