import { createSecretKey } from 'node:crypto';
import { LRUCache } from 'lru-cache';
import { FeedCache } from '../lib/stories/feedCache.js';
import { systemClock } from './clock.js';
import { connectDatabase } from './database.js';
import { createFetcher } from './fetcher.js';
import { DatabaseListener } from './databaseListener.js';
import { createLogger } from './logger.js';
import { createMailer } from './mailer.js';
import { createMediaStore } from './mediaStore.js';
import { createRateLimiter } from './rateLimiter.js';

const MAX_CACHED_TOKENS = 10_000;

/**
 * Builds the `services` object that routes, jobs and lib functions receive. `overrides` replaces
 * an adapter or adds an optional one:
 *
 * - `smsSender`: `{ send({ to, text }): Promise }`, which enables sign-in by phone number.
 * - `pushSender`: `{ send({ tokens, title, body, notification }): Promise<{ invalidTokens }> }`,
 *   which delivers notifications to closed apps.
 */
export function createAdapters(settings, overrides = {}) {
  const logger = overrides.logger ?? createLogger();
  const { db, pool, close } = connectDatabase(settings, logger);
  const databaseListener = new DatabaseListener(settings, logger);
  return {
    settings,
    logger,
    db,
    pool,
    close,
    clock: systemClock,
    databaseListener,
    feedCache: new FeedCache(databaseListener),
    secretKey: createSecretKey(settings.appSecret, 'utf8'),
    sessionIdsByToken: new LRUCache({ max: MAX_CACHED_TOKENS }),
    fetcher: createFetcher(settings),
    mailer: createMailer(settings),
    mediaStore: createMediaStore(settings),
    rateLimiter: createRateLimiter(pool),
    ...overrides,
  };
}
