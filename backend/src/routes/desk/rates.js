export const deskRateRoutes = [];
