export const notificationJobs = [];
