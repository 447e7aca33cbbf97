export const packDesks = [];
