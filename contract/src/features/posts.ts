export const postsErrors = {} as const;

export const postsRoutes = {};
