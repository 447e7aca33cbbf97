// Runs jobs through graphile-worker, which gives each queued or scheduled job to one process.
import { Logger, parseCronItems, run, runOnce } from 'graphile-worker';
import { jobs } from './index.js';

const JOB_CONCURRENCY = 2;

function buildRunnerOptions(services) {
  const logProblem = (level, message, meta) => {
    if (level === 'error') services.logger.error({ error: meta?.error ?? message }, 'Job failed');
  };
  return {
    pgPool: services.pool,
    noHandleSignals: true,
    logger: new Logger(() => logProblem),
    taskList: Object.fromEntries(
      jobs.map((job) => [
        job.name,
        async (payload) => {
          await job.run(services, payload);
        },
      ]),
    ),
  };
}

/** Returns the runner, whose `stop()` waits for jobs in progress. */
export function startJobRunner(services) {
  // A scheduled job is not retried: its next run does the same work.
  const cronItems = jobs
    .filter((job) => job.schedule)
    .map((job) => ({ task: job.name, match: job.schedule, options: { maxAttempts: 1 } }));
  return run({
    ...buildRunnerOptions(services),
    concurrency: JOB_CONCURRENCY,
    parsedCronItems: parseCronItems(cronItems),
  });
}

/** Runs the jobs that are due, then returns. */
export function runQueuedJobs(services) {
  return runOnce(buildRunnerOptions(services));
}
