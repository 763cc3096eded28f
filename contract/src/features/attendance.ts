export const attendanceErrors = {} as const;

export const attendanceRoutes = {};
