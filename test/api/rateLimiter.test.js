import assert from 'node:assert/strict';
import { beforeEach, describe, it } from 'node:test';
import fc from 'fast-check';
import { RateLimitError } from '../../backend/src/lib/errors.js';
import { useTestServer } from '../support/useTestServer.js';

const LIMIT = { name: 'test', maxCount: 2, windowSeconds: 3600 };

describe('the rate limiter', () => {
  const server = useTestServer();
  const consumeKey = (key) => server.services.rateLimiter.consume(LIMIT, key);

  async function listAcceptances(keys) {
    const outcomes = await Promise.allSettled(keys.map(consumeKey));
    return outcomes.map(({ status }) => status === 'fulfilled');
  }

  beforeEach(() => server.db.rateLimit.deleteMany());

  it('accepts exactly the first calls of each key, however they are batched', async () => {
    const batchesArbitrary = fc.array(fc.array(fc.constantFrom('a', 'b', 'c'), { maxLength: 5 }));
    const property = fc.asyncProperty(batchesArbitrary, async (batches) => {
      await server.db.rateLimit.deleteMany();
      const acceptances = [];
      for (const batch of batches) acceptances.push(...(await listAcceptances(batch)));

      const isWithinLimit = (key, index, keys) =>
        keys.slice(0, index).filter((other) => other === key).length < LIMIT.maxCount;
      assert.deepEqual(acceptances, batches.flat().map(isWithinLimit));
    });
    await fc.assert(property, { seed: 2083, numRuns: 30 });
  });

  it('rejects with a RateLimitError', async () => {
    await listAcceptances(['a', 'a']);
    await assert.rejects(consumeKey('a'), RateLimitError);
  });

  it('starts a new count when the window ends', async () => {
    await listAcceptances(['a', 'a', 'a']);
    await server.db.rateLimit.updateMany({ data: { expire: 0 } });
    assert.deepEqual(await listAcceptances(['a', 'a', 'a']), [true, true, false]);
  });

  it('does not extend the window on later calls', async () => {
    await consumeKey('a');
    const { expire } = await server.db.rateLimit.findFirst();
    await consumeKey('a');
    assert.equal((await server.db.rateLimit.findFirst()).expire, expire);
  });

  it('has only its expired counters deleted by the cleanup job', async () => {
    const nowMs = server.clock.now().getTime();
    const data = [
      { key: 'expired', expire: nowMs - 1 },
      { key: 'current', expire: nowMs + 1 },
    ];
    await server.db.rateLimit.createMany({ data });
    await server.runJob('deleteExpiredAuthRecords');
    assert.deepEqual(await server.db.rateLimit.findMany({ select: { key: true } }), [
      { key: 'current' },
    ]);
  });
});
