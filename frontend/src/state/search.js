export const searchSubject = {};
