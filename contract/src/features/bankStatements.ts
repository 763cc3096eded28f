export const bankStatementsErrors = {} as const;

export const bankStatementsRoutes = {};
