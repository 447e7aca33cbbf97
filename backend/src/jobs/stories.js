export const storyJobs = [];
