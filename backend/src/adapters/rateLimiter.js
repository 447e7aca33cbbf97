// Rate limits counted in PostgreSQL, so they hold across server processes.
// A limit is { name, maxCount, windowSeconds }.
import { RateLimiterRes } from 'rate-limiter-flexible';
import { RateLimitError } from '../lib/errors.js';
import { BatchedRateLimiter } from './batchedRateLimiter.js';

export function createRateLimiter(pool) {
  const limiters = new Map();

  function getLimiter({ name, maxCount, windowSeconds }) {
    if (!limiters.has(name)) {
      const limiter = new BatchedRateLimiter({
        storeClient: pool,
        storeType: 'pool',
        tableName: 'RateLimit',
        tableCreated: true,
        clearExpiredByTimeout: false,
        keyPrefix: name,
        points: maxCount,
        duration: windowSeconds,
      });
      limiters.set(name, limiter);
    }
    return limiters.get(name);
  }

  return {
    /** Throws a RateLimitError when `key` has exceeded `limit`. */
    async consume(limit, key) {
      try {
        await getLimiter(limit).consume(key);
      } catch (rejection) {
        if (rejection instanceof RateLimiterRes) {
          throw new RateLimitError(Math.ceil(rejection.msBeforeNext / 1000));
        }
        throw rejection;
      }
    },
    refund: (limit, key) => getLimiter(limit).reward(key),
  };
}
