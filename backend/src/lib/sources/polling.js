// Polls sources when they are due, and backs off from those that fail.
import { HOUR_MS, MINUTE_MS } from '@sarsarti/rules/nepalTime.js';
import { enqueueJob, LOW_PRIORITY } from '../jobQueue.js';
import { POLLERS_BY_KIND } from './pollers.js';

const MAX_BACKOFF_MS = 6 * HOUR_MS;
// If a process dies during a poll, the source becomes due again after this long.
const POLL_LEASE_MS = 5 * MINUTE_MS;
const MAX_ERROR_LENGTH = 300;

/** The interval doubles with each consecutive failure, up to MAX_BACKOFF_MS. */
function computePollDelayMs({ intervalMinutes, failureCount }) {
  const intervalMs = intervalMinutes * MINUTE_MS;
  return Math.max(intervalMs, Math.min(intervalMs * 2 ** failureCount, MAX_BACKOFF_MS));
}

// A parser's message may quote the response, including characters that PostgreSQL rejects.
const toStorableMessage = (error) =>
  error.message.slice(0, MAX_ERROR_LENGTH).replace(/[\p{Cc}\p{Cs}]/gu, ' ');

/** Returns the Source columns that describe the outcome. */
async function runPoller(services, source) {
  try {
    const result = await POLLERS_BY_KIND[source.kind](services, source);
    const lastSuccessAt = services.clock.now();
    return { ...result?.validators, failureCount: 0, lastError: null, lastSuccessAt };
  } catch (error) {
    const lastError = toStorableMessage(error);
    services.logger.warn({ sourceId: source.id, lastError }, 'Polling a source failed');
    return { failureCount: source.failureCount + 1, lastError };
  }
}

/** Polls `source` now and stores the outcome. A failure is stored, not thrown. */
export async function pollSource(services, source) {
  const outcome = await runPoller(services, source);
  const now = services.clock.now();
  const nextPollAt = new Date(now.getTime() + computePollDelayMs({ ...source, ...outcome }));
  // Matches no row if the source was deleted or given another URL during the poll.
  await services.db.source.updateMany({
    where: { id: source.id, url: source.url },
    data: { ...outcome, lastPolledAt: now, nextPollAt },
  });
}

const buildDueFilter = (clock) => ({ isEnabled: true, nextPollAt: { lte: clock.now() } });

/** Claims the source with one UPDATE, so that only one process polls it. */
export async function pollSourceIfDue(services, { sourceId }) {
  const { db, clock } = services;
  const [source] = await db.source.updateManyAndReturn({
    where: { id: sourceId, ...buildDueFilter(clock) },
    data: { nextPollAt: new Date(clock.now().getTime() + POLL_LEASE_MS) },
  });
  if (source) await pollSource(services, source);
}

export async function enqueueDueSources(services) {
  const sources = await services.db.source.findMany({ where: buildDueFilter(services.clock) });
  for (const { id } of sources) {
    const options = { jobKey: `pollSource:${id}`, priority: LOW_PRIORITY };
    await enqueueJob(services, 'pollSourceIfDue', { sourceId: id }, options);
  }
}
