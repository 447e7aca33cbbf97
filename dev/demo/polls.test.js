import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { DAY_MS } from '@sarsarti/rules/nepalTime.js';
import { useTestServer } from '../../test/support/useTestServer.js';
import { seedPolls } from './polls.js';

describe('seedPolls', () => {
  const server = useTestServer();

  it("adds only the new day's poll when run a day later", async () => {
    await seedPolls(server.services);
    const initialCount = await server.db.poll.count();
    server.clock.advance(DAY_MS);
    await seedPolls(server.services);
    assert.equal(await server.db.poll.count(), initialCount + 1);
    await server.createGuest().get('/polls/today').expect(200);
  });
});
