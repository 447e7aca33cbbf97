export const deskHoroscopeRoutes = [];
