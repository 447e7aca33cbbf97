export const communityJobs = [];
