export const tuitionErrors = {} as const;

export const tuitionRoutes = {};
