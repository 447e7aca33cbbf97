export const deskMemberRoutes = [];
