export const deskMemeRoutes = [];
