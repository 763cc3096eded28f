export const enrolmentErrors = {} as const;

export const enrolmentRoutes = {};
