export const timetableErrors = {} as const;

export const timetableRoutes = {};
