export const deskPackRoutes = [];
