import { deleteExpiredAuthRecords } from '../lib/auth/expiredRecords.js';

export const authJobs = [
  { name: 'deleteExpiredAuthRecords', schedule: '7 * * * *', run: deleteExpiredAuthRecords },
];
