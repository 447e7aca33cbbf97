export const horoscopeRoutes = [];
