// Every background job: { name, schedule?, run(services, payload) }. `schedule` is a cron
// expression in UTC. A failed or interrupted job runs again, so `run` must be idempotent.
import { accountJobs } from './accounts.js';
import { activityJobs } from './activity.js';
import { authJobs } from './auth.js';
import { communityJobs } from './community.js';
import { notificationJobs } from './notifications.js';
import { queueJobs } from './queue.js';
import { sourceJobs } from './sources.js';
import { storyJobs } from './stories.js';

export const jobs = [
  ...accountJobs,
  ...activityJobs,
  ...authJobs,
  ...communityJobs,
  ...notificationJobs,
  ...queueJobs,
  ...sourceJobs,
  ...storyJobs,
];
