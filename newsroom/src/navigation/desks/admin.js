export const adminDesks = [];
