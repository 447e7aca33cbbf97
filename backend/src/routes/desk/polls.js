export const deskPollRoutes = [];
