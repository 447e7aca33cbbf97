export const packSubject = {};
