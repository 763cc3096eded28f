export const membersErrors = {} as const;

export const membersRoutes = {};
