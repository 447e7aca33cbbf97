export const bookmarkRoutes = [];
