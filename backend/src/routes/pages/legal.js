export const legalPageRoutes = [];
