/**
 * Queues the job called `name`. Inside a transaction it is queued only if that commits. A queued
 * job with the same `jobKey` is replaced. Jobs that share a `queueName` run one at a time.
 */
export async function enqueueJob({ db }, name, payload, { jobKey = null, queueName = null } = {}) {
  await db.$executeRaw`
    SELECT graphile_worker.add_job(${name}, ${JSON.stringify(payload)}::json,
      job_key => ${jobKey}, queue_name => ${queueName})`;
}
