export const deskStaffRoutes = [];
