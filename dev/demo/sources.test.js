import assert from 'node:assert/strict';
import { before, describe, it } from 'node:test';
import { useTestServer } from '../../test/support/useTestServer.js';
import { startSourceServer } from '../standIns/sourceServer.js';
import { seedSources } from './sources.js';
import { DEMO_WIRE_ITEMS } from './wireItems.js';

describe('seedSources', () => {
  const server = useTestServer();

  async function seedFromNewPort() {
    const sourceServer = await startSourceServer(server.clock);
    server.services.settings.allowedPrivateOrigins = [sourceServer.origin];
    await seedSources(server.services, sourceServer);
    sourceServer.stop();
  }

  before(seedFromNewPort);

  it('adds four sources that work', async () => {
    const sources = await server.db.source.findMany({ where: { lastSuccessAt: { not: null } } });
    assert.equal(sources.length, 4);
  });

  it('does not repeat wire items after a restart', async () => {
    await seedFromNewPort();
    assert.equal(await server.db.wireItem.count(), DEMO_WIRE_ITEMS.length);
  });

  it('does not add a source again after an admin removed it', async () => {
    const admin = await server.createUser({ role: 'admin' });
    await admin.delete('/desk/sources/demo-fuel').expect(204);
    await seedFromNewPort();
    assert.equal(await server.db.source.count({ where: { id: 'demo-fuel' } }), 0);
  });
});
