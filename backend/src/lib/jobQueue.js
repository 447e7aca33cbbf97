// For slow work, such as downloads, that must not delay other jobs.
export const LOW_PRIORITY = 10;

// No job takes this long, so an older lock belongs to a runner that no longer exists.
const LOCK_TIMEOUT_SECONDS = 300;

/**
 * Queues the job called `name`. Inside a transaction it is queued only if that commits. A queued
 * job with the same `jobKey` is replaced. A smaller `priority` runs first.
 */
export async function enqueueJob({ db }, name, payload, { jobKey = null, priority = 0 } = {}) {
  await db.$executeRaw`
    SELECT graphile_worker.add_job(${name}, ${JSON.stringify(payload)}::json,
      job_key => ${jobKey}, priority => ${priority}::int)`;
}

/** Unlocks the jobs of a runner that died, which graphile-worker would do only after four hours. */
export async function releaseAbandonedJobs({ db }, { lockTimeoutSeconds = LOCK_TIMEOUT_SECONDS }) {
  await db.$executeRaw`
    SELECT graphile_worker.force_unlock_workers(array_agg(DISTINCT locked_by))
    FROM graphile_worker.jobs
    WHERE locked_at < now() - make_interval(secs => ${lockTimeoutSeconds})`;
}
