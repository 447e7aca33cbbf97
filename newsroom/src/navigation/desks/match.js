export const matchDesks = [];
