// For slow work, such as downloads, that must not delay other jobs.
export const LOW_PRIORITY = 10;

/**
 * Queues the job called `name`. Inside a transaction it is queued only if that commits. A queued
 * job with the same `jobKey` is replaced. A smaller `priority` runs first.
 */
export async function enqueueJob({ db }, name, payload, { jobKey = null, priority = 0 } = {}) {
  await db.$executeRaw`
    SELECT graphile_worker.add_job(${name}, ${JSON.stringify(payload)}::json,
      job_key => ${jobKey}, priority => ${priority}::int)`;
}
