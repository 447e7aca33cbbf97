import assert from 'node:assert/strict';
import { beforeEach, describe, it } from 'node:test';
import { fromNepalTime } from '@sarsarti/rules/nepalTime.js';
import { PAGE_SIZE } from '../../backend/src/lib/pagination.js';
import { useTestServer } from '../support/useTestServer.js';

describe('/desk/audit', () => {
  const server = useTestServer();
  let admin;

  function insertEntries(entries) {
    const defaults = { action: 'story.publish', label: 'Other', createdAt: server.clock.now() };
    const data = entries.map((columns) => ({ ...defaults, ...columns }));
    return server.db.auditEntry.createMany({ data });
  }

  async function fetchLabels(query) {
    const { body } = await admin.get('/desk/audit', query).expect(200);
    return body.items.map((entry) => entry.label);
  }

  beforeEach(async () => {
    await server.db.auditEntry.deleteMany();
    admin = await server.createUser({ role: 'admin' });
  });

  it('filters by actor', async () => {
    await insertEntries([{}, { actorId: admin.user.id, label: 'Mine' }]);
    assert.deepEqual(await fetchLabels({ actorId: admin.user.id }), ['Mine']);
  });

  it('filters by action', async () => {
    await insertEntries([{}, { action: 'poll.create', label: 'Poll' }]);
    assert.deepEqual(await fetchLabels({ action: 'poll.create' }), ['Poll']);
  });

  it('filters by whole days in Nepal time, newest first', async () => {
    const times = ['01-04 23:59', '01-05 00:00', '01-06 23:59', '01-07 00:00'];
    await insertEntries(
      times.map((label) => ({ label, createdAt: fromNepalTime(...`2027-${label}`.split(' ')) })),
    );
    const labels = await fetchLabels({ from: '२०२७-०१-०५', to: '2027-01-06' });
    assert.deepEqual(labels, ['01-06 23:59', '01-05 00:00']);
  });

  it('refuses a range that ends before it starts', async () => {
    const query = { from: '2027-01-06', to: '2027-01-05' };
    const { body } = await admin.get('/desk/audit', query).expect(400);
    assert.deepEqual(Object.keys(body.error.fields), ['to']);
  });

  it('continues after the cursor', async () => {
    await insertEntries(Array(PAGE_SIZE + 3).fill({}));
    const { body } = await admin.get('/desk/audit').expect(200);
    assert.equal((await fetchLabels({ cursor: body.nextCursor })).length, 3);
  });

  it('offers each actor and action once', async () => {
    const { id, displayName, address } = admin.user;
    await insertEntries([{}, { actorId: id }, { actorId: id, action: 'poll.create' }]);
    const { body } = await admin.get('/desk/audit/filters').expect(200);
    assert.deepEqual(body, {
      actors: [{ id, displayName, address }],
      actions: ['poll.create', 'story.publish'],
    });
  });

  it('names the subject of a staff change', async () => {
    await admin.post('/desk/staff', { address: 'sita@example.com', role: 'editor' }).expect(201);
    assert.deepEqual(await fetchLabels(), ['sita@example.com, now editor']);
  });

  it('stops naming a subject who deletes the account', async () => {
    const editor = await server.createUser({ role: 'editor' });
    await admin.delete(`/desk/staff/${editor.user.id}`).expect(204);
    await editor.delete('/account').expect(204);
    assert.deepEqual(await fetchLabels(), ['Deleted account, now member']);
  });
});
