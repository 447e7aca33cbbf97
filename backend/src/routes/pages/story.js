export const storyPageRoutes = [];
