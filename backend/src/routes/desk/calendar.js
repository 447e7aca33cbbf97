export const deskCalendarRoutes = [];
