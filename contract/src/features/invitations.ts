export const invitationsErrors = {} as const;

export const invitationsRoutes = {};
