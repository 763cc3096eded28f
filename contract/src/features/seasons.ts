export const seasonsErrors = {} as const;

export const seasonsRoutes = {};
