export const deskSourceRoutes = [];
