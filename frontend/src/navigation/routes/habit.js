export const habitRoutes = [];
