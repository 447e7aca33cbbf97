import assert from 'node:assert/strict';
import { test } from 'node:test';
import { queryObjects } from 'node:v8';
import { MINUTE_MS } from '@sarsarti/rules/nepalTime.js';
import { FeedCache } from './feedCache.js';
import { FeedPage } from './feedPage.js';

const connectedListener = { on() {}, flush: async () => true };
const loadPage = async () => new FeedPage({ items: [], nextCursor: null, cursorTimeMs: Infinity });
// queryObjects collects garbage first.
const countPagesInMemory = () => queryObjects(FeedPage, { format: 'count' });

// A page that the test itself awaited would stay referenced from its stack frame.
async function cachePage(cache) {
  await cache.getPage('first', { loadPage });
}

test('an expired page is freed without another request for it', async (context) => {
  context.mock.timers.enable({ apis: ['setTimeout', 'Date'], now: 1 });
  context.mock.method(performance, 'now', () => Date.now());
  const cache = new FeedCache(connectedListener);
  await cachePage(cache);
  assert.equal(countPagesInMemory(), 1);

  context.mock.timers.tick(MINUTE_MS);
  assert.equal(countPagesInMemory(), 0);
});
