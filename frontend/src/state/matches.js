export const matchesSubject = {};
