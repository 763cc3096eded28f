export const SETUP_STEP_COUNT = 5;

export const schoolsErrors = {} as const;

export const schoolsRoutes = {};
