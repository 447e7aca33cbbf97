export const deskPostRoutes = [];
