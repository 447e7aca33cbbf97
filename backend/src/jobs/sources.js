export const sourceJobs = [];
