import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { DAY_MS } from '@sarsarti/rules/nepalTime.js';
import { useTestServer } from '../../test/support/useTestServer.js';
import { seedMemes } from './memes.js';

describe('seedMemes', () => {
  const server = useTestServer();

  async function seedAndListAges() {
    await seedMemes(server.services);
    const memes = await server.db.meme.findMany({ orderBy: { publishedAt: 'desc' } });
    return memes.map(({ id, publishedAt }) => ({ id, ageMs: server.clock.now() - publishedAt }));
  }

  it('re-dates the same memes when run a day later', async () => {
    const initialAges = await seedAndListAges();
    assert.notEqual(initialAges.length, 0);
    server.clock.advance(DAY_MS);
    assert.deepEqual(await seedAndListAges(), initialAges);
  });
});
