export const rateDesks = [];
