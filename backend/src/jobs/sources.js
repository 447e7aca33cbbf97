import { enqueueDueSources, pollSourceIfDue } from '../lib/sources/polling.js';

export const sourceJobs = [
  { name: 'enqueueDueSources', schedule: '* * * * *', run: enqueueDueSources },
  { name: 'pollSourceIfDue', run: pollSourceIfDue },
];
