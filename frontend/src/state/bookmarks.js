export const useIsSaved = () => false;
export const toggleSaved = () => {};

export const bookmarksSubject = {};
