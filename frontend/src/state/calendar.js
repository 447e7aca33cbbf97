/** Returns the editors' month lengths, the `corrections` argument of rules/bikramSambat.js. */
export const useBsCorrections = () => undefined;

export const calendarSubject = {};
