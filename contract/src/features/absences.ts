export const absencesErrors = {} as const;

export const absencesRoutes = {};
