import { announcePackWhenDue } from '../lib/notifications/announcements.js';
import { sendPushBatch } from '../lib/notifications/devices.js';

export const notificationJobs = [
  { name: 'sendPushBatch', run: sendPushBatch },
  { name: 'announcePackWhenDue', schedule: '*/15 * * * *', run: announcePackWhenDue },
];
