export const contentDesks = [];
