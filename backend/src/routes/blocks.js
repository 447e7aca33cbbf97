export const blockRoutes = [];
