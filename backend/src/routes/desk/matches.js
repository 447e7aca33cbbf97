export const deskMatchRoutes = [];
