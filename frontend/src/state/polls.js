export const pollsSubject = {};
