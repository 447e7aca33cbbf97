import { releaseAbandonedJobs } from '../lib/jobQueue.js';

export const queueJobs = [
  { name: 'releaseAbandonedJobs', schedule: '* * * * *', run: releaseAbandonedJobs },
];
