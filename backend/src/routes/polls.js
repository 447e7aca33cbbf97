export const pollRoutes = [];
