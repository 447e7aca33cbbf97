import { setTimeout as delay } from 'node:timers/promises';

const POLL_INTERVAL_MS = 25;
const TIMEOUT_MS = 30_000;

/** Polls `predicate` and returns its first truthy result. */
export async function waitUntil(predicate) {
  const deadlineMs = performance.now() + TIMEOUT_MS;
  while (performance.now() < deadlineMs) {
    const result = await predicate();
    if (result) return result;
    await delay(POLL_INTERVAL_MS);
  }
  throw new Error(`Timed out after ${TIMEOUT_MS} ms waiting for: ${predicate}`);
}
