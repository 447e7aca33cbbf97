import assert from 'node:assert/strict';
import { after, beforeEach, describe, it, mock } from 'node:test';
import { HOUR_MS, MINUTE_MS } from '@sarsarti/rules/nepalTime.js';
import { buildRss, buildRssItem, startLoopbackServer } from '../support/feeds.js';
import { useTestServer } from '../support/useTestServer.js';

const outlet = await startLoopbackServer();
const FEED = buildRss([buildRssItem('Bridge opens')]);

describe('sources', () => {
  const server = useTestServer({ environment: { ALLOWED_PRIVATE_ORIGINS: outlet.origin } });
  let admin, respond;
  outlet.app.use((request, response) => respond(response));
  after(() => outlet.stop());

  beforeEach(async () => {
    await Promise.all([server.db.source.deleteMany(), server.db.wireItem.deleteMany()]);
    admin = await server.createUser({ role: 'admin' });
    respond = mock.fn((response) => response.type('xml').send(FEED));
  });

  const postSource = (fields) =>
    admin.post('/desk/sources', { kind: 'feed', name: 'Courier', url: outlet.origin, ...fields });
  const createSource = async (fields) => (await postSource(fields).expect(201)).body;
  const updateSource = async (source, fields) =>
    (await admin.put(`/desk/sources/${source.id}`, { ...source, ...fields }).expect(200)).body;
  const checkSource = async ({ id }) =>
    (await admin.post(`/desk/sources/${id}/check`).expect(200)).body;
  const listWireItems = async () => (await admin.get('/desk/wire')).body.items;
  const getPollDelayMs = (source) => new Date(source.nextPollAt) - server.clock.now();
  const failNextRequest = () =>
    respond.mock.mockImplementationOnce((response) => response.sendStatus(503));

  async function runSchedule() {
    await server.runJob('enqueueDueSources');
    await server.runQueuedJobs();
  }

  it('puts the items of a new feed on the wire under its name and category', async () => {
    await createSource({ category: 'politics' });
    await runSchedule();
    const [{ title, sourceName, category }] = await listWireItems();
    assert.deepEqual([title, sourceName, category], ['Bridge opens', 'Courier', 'politics']);
  });

  it('publishes nothing by itself', async () => {
    await checkSource(await createSource());
    await server.runQueuedJobs();
    assert.equal(await server.db.story.count(), 0);
  });

  it('polls again only after the interval', async () => {
    await createSource({ intervalMinutes: '१०' });
    const requestCounts = [];
    for (const minutes of [0, 9, 1]) {
      server.clock.advance(minutes * MINUTE_MS);
      await runSchedule();
      requestCounts.push(respond.mock.callCount());
    }
    assert.deepEqual(requestCounts, [1, 1, 2]);
  });

  it('polls once when several processes run the job', async () => {
    const { id } = await createSource();
    await Promise.all([1, 2, 3].map(() => server.runJob('pollSourceIfDue', { sourceId: id })));
    assert.equal(respond.mock.callCount(), 1);
  });

  it('does not poll a paused source', async () => {
    await updateSource(await createSource(), { isEnabled: false });
    await runSchedule();
    assert.equal(respond.mock.callCount(), 0);
  });

  it('sends conditional requests after the first', async () => {
    await checkSource(await checkSource(await checkSource(await createSource())));
    const statuses = respond.mock.calls.map((call) => call.arguments[0].statusCode);
    assert.deepEqual(statuses, [200, 304, 304]);
  });

  it('doubles the delay after each failure, up to six hours', async () => {
    const source = await createSource({ intervalMinutes: 60 });
    for (const expectedHours of [2, 4, 6, 6]) {
      failNextRequest();
      assert.equal(getPollDelayMs(await checkSource(source)), expectedHours * HOUR_MS);
    }
  });

  it('clears the error and the backoff after a success', async () => {
    failNextRequest();
    const source = await checkSource(await checkSource(await createSource()));
    assert.deepEqual([source.lastError, getPollDelayMs(source)], [null, 30 * MINUTE_MS]);
  });

  it('reports a page that is not a feed', async () => {
    respond = (response) => response.send('<html><body>Maintenance</body></html>');
    const { lastError } = await checkSource(await createSource());
    assert.equal(lastError, 'This is not a complete RSS or Atom feed.');
  });

  it('resets the failures of a source whose address changes', async () => {
    failNextRequest();
    const source = await checkSource(await createSource());
    const { failureCount } = await updateSource(source, { url: `${outlet.origin}/new` });
    assert.equal(failureCount, 0);
  });

  it('rejects an address that another source has', async () => {
    await createSource();
    const { body } = await postSource().expect(409);
    assert.deepEqual(Object.keys(body.error.fields), ['url']);
  });

  it('rejects an address that is not http or https', () =>
    postSource({ url: 'javascript:alert(1)' }).expect(400));

  it('audits every action', async () => {
    const source = await checkSource(await createSource());
    await updateSource(source, { isEnabled: false });
    await admin.delete(`/desk/sources/${source.id}`).expect(204);
    const query = { where: { targetId: source.id }, orderBy: { id: 'asc' } };
    assert.deepEqual(
      (await server.db.auditEntry.findMany(query)).map((entry) => entry.action),
      ['source.create', 'source.check', 'source.pause', 'source.delete'],
    );
  });
});
