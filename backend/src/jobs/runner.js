// Runs jobs through graphile-worker, which gives each queued or scheduled job to one process.
import { EventEmitter, once } from 'node:events';
import { setTimeout as delay } from 'node:timers/promises';
import { Logger, parseCronItems, run, runOnce } from 'graphile-worker';
import { jobs } from './index.js';

const JOB_CONCURRENCY = 2;
const RESTART_DELAY_MS = 1000;

// A scheduled job is not retried: its next run does the same work.
const CRON_ITEMS = jobs
  .filter((job) => job.schedule)
  .map((job) => ({ task: job.name, match: job.schedule, options: { maxAttempts: 1 } }));

function buildRunnerOptions(services) {
  const logProblem = (level, message, meta) => {
    if (level === 'error') services.logger.error({ error: meta?.error ?? message }, 'Job failed');
  };
  const createTask = (job) => async (payload) => {
    await job.run(services, payload);
    services.logger.info({ job: job.name }, 'Job completed');
  };
  return {
    pgPool: services.pool,
    noHandleSignals: true,
    logger: new Logger(() => logProblem),
    taskList: Object.fromEntries(jobs.map((job) => [job.name, createTask(job)])),
  };
}

/**
 * Runs until `signal` aborts or the database fails. A runner is not reused after a failure:
 * graphile-worker stops when it cannot record a job's outcome, and if its first query fails, it
 * caches the error and never fetches a job.
 */
async function runUntilFailure(services, signal) {
  const events = new EventEmitter();
  const runner = await run({
    ...buildRunnerOptions(services),
    events,
    concurrency: JOB_CONCURRENCY,
    parsedCronItems: parseCronItems(CRON_ITEMS),
    // Without batching, a failure to record an outcome is an unhandled rejection.
    preset: { worker: { completeJobBatchDelay: 0, failJobBatchDelay: 0 } },
  });
  try {
    await Promise.race([runner.promise, once(events, 'worker:getJob:error', { signal })]);
  } finally {
    // stop() rejects if the runner has already stopped itself.
    await Promise.allSettled([runner.stop(), runner.promise]);
  }
}

async function runUntilStopped(services, signal) {
  while (!signal.aborted) {
    try {
      await runUntilFailure(services, signal);
    } catch (error) {
      if (signal.aborted) return;
      services.logger.warn({ error }, 'Job runner failed to start');
    }
    await delay(RESTART_DELAY_MS);
  }
}

/** Returns `{ stop }`, which waits for jobs in progress. */
export function startJobRunner(services) {
  const stopController = new AbortController();
  const loop = runUntilStopped(services, stopController.signal);
  return {
    async stop() {
      stopController.abort();
      await loop;
    },
  };
}

/** Runs the jobs that are due, then returns. */
export function runQueuedJobs(services) {
  return runOnce(buildRunnerOptions(services));
}
