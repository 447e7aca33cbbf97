export const memeRoutes = [];
