export const communityDesks = [];
