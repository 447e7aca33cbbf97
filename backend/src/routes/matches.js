export const matchRoutes = [];
