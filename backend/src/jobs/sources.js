import { enqueueDueSources, pollSourceIfDue } from '../lib/sources/polling.js';
import { expireWireItems } from '../lib/wire/triage.js';
import { downloadWireImage } from '../lib/wire/wireImages.js';

export const sourceJobs = [
  { name: 'enqueueDueSources', schedule: '* * * * *', run: enqueueDueSources },
  { name: 'pollSourceIfDue', run: pollSourceIfDue },
  { name: 'downloadWireImage', run: downloadWireImage },
  { name: 'expireWireItems', schedule: '23 * * * *', run: expireWireItems },
];
