// Every background job: { name, schedule?, run(services, payload) }. `schedule` is a cron
// expression in UTC. A failed or interrupted job runs again, so `run` must be idempotent.
import { authJobs } from './auth.js';

export const jobs = [
  // One list per subject.
  ...authJobs,
];
