export const packRoutes = [];
