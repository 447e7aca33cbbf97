export const notificationsSubject = {};
