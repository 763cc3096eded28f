export const spreadsheetsErrors = {} as const;
