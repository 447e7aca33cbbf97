import { deleteExpiredActivity } from '../lib/today/activity.js';

export const activityJobs = [
  { name: 'deleteExpiredActivity', schedule: '41 20 * * *', run: deleteExpiredActivity },
];
