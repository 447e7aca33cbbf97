export const ratesSubject = {};
