export const packJobs = [];
