export const notificationRoutes = [];
