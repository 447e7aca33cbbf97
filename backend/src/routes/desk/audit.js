export const deskAuditRoutes = [];
