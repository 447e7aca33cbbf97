export const sourceDesks = [];
