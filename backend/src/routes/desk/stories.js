export const deskStoryRoutes = [];
