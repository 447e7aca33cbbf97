import assert from 'node:assert/strict';
import { before, describe, test } from 'node:test';
import { HOUR_MS } from '@sarsarti/rules/nepalTime.js';
import { useTestServer } from '../../test/support/useTestServer.js';
import { advanceDemoMatch, seedMatches } from './matches.js';

describe('demo matches', () => {
  const server = useTestServer();
  before(() => seedMatches(server.services));

  const countByStatus = () =>
    Promise.all(
      ['live', 'upcoming', 'finished'].map((status) =>
        server.db.match.count({ where: { status } }),
      ),
    );

  test('seeding again adds no match', async () => {
    await seedMatches(server.services);
    assert.deepEqual(await countByStatus(), [1, 2, 2]);
  });

  test('advancing bowls one ball', async () => {
    const eventCount = await server.db.matchEvent.count();
    await advanceDemoMatch(server.services);
    assert.equal(await server.db.matchEvent.count(), eventCount + 1);
  });

  test('a finished match is followed by a new one, and only the latest is kept', async () => {
    for (let matchCount = 0; matchCount < 3; matchCount += 1) {
      await server.db.match.updateMany({ where: { status: 'live' }, data: { status: 'finished' } });
      server.clock.advance(HOUR_MS);
      await advanceDemoMatch(server.services);
    }
    assert.deepEqual(await countByStatus(), [1, 2, 3]);
  });
});
