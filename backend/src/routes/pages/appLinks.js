export const appLinkRoutes = [];
