export const postsSubject = {};
