export const deskTodayRoutes = [];
