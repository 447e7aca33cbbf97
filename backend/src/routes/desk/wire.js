export const deskWireRoutes = [];
