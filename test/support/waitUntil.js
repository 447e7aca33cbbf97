import { setTimeout as delay } from 'node:timers/promises';

const POLL_INTERVAL_MS = 25;
const DEFAULT_TIMEOUT_MS = 30_000;

/** Polls `predicate` and returns its first truthy result. */
export async function waitUntil(predicate, { timeoutMs = DEFAULT_TIMEOUT_MS } = {}) {
  const deadlineMs = performance.now() + timeoutMs;
  while (performance.now() < deadlineMs) {
    const result = await predicate();
    if (result) return result;
    await delay(POLL_INTERVAL_MS);
  }
  throw new Error(`Timed out after ${timeoutMs} ms waiting for: ${predicate}`);
}
