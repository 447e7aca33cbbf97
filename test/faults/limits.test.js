import assert from 'node:assert/strict';
import { afterEach, describe, it } from 'node:test';
import { gzipSync } from 'node:zlib';
import { routes } from '../../backend/src/routes/index.js';
import { connectLiveClient } from '../support/liveClient.js';
import { useCluster } from '../support/useCluster.js';

const OVERSIZED_JSON = JSON.stringify({ address: 'x'.repeat(256 * 1024) });
const TOO_LARGE_ERROR = { code: 'too_large', message: 'The body exceeds 256 KB.' };
const REPORTS_PER_HOUR = 30;
const MESSAGE_TOO_BIG_CLOSE_CODE = 1009;

const nestText = (opening, closing, depth) => opening.repeat(depth) + closing.repeat(depth);
const buildFeed = (description) =>
  `<rss version="2.0"><channel><title>Feed</title><item><title>A deeply nested item</title>
   <link>https://example.com/1</link><description>${description}</description></item></channel></rss>`;

const NESTED_FILES = {
  'JSON arrays': nestText('[', ']', 20_000),
  'XML elements': buildFeed(nestText('<b>', '</b>', 20_000)),
  'HTML elements': buildFeed(`<![CDATA[${nestText('<div>', '</div>', 20_000)}]]>`),
};

describe('requests past a limit', () => {
  const { server, cluster } = useCluster();
  const createGuest = () => cluster.routeClient(server.createGuest(), 0);

  afterEach(() => createGuest().get('/health').expect(200));

  async function postRawJson(body, headers) {
    const response = await fetch(`${cluster.processes[0].url}/auth/code`, {
      method: 'POST',
      headers: { 'Content-Type': 'application/json', ...headers },
      body,
      duplex: 'half',
    });
    return [response.status, (await response.json()).error];
  }

  it('refuses oversized JSON', async () => {
    assert.deepEqual(await postRawJson(OVERSIZED_JSON), [413, TOO_LARGE_ERROR]);
  });

  it('refuses oversized JSON that declares no length', async () => {
    const stream = new Blob([OVERSIZED_JSON]).stream();
    assert.deepEqual(await postRawJson(stream), [413, TOO_LARGE_ERROR]);
  });

  it('refuses JSON that is oversized once decompressed', async () => {
    const result = await postRawJson(gzipSync(OVERSIZED_JSON), { 'Content-Encoding': 'gzip' });
    assert.deepEqual(result, [413, TOO_LARGE_ERROR]);
  });

  it('accepts JSON nested 10 levels deep, and refuses 11', async () => {
    const postNestedBody = (depth) =>
      createGuest().post('/auth/code', {
        address: 'reader@example.com',
        extra: JSON.parse(nestText('[', ']', depth - 1)),
      });
    await postNestedBody(10).expect(200);
    await postNestedBody(11).expect(400, /Nest at most 10 levels deep/);
  });

  it('refuses oversized headers', async () => {
    await createGuest()
      .get('/feed')
      .set('X-Padding', 'x'.repeat(17 * 1024))
      .expect(431);
  });

  it('closes a socket that sends an oversized message', async () => {
    const { socket, closeCode } = await connectLiveClient(cluster.processes[0].url, 'matches');
    socket.send('x'.repeat(1025));
    assert.equal(await closeCode, MESSAGE_TOO_BIG_CLOSE_CODE);
  });

  for (const { path, getMaxFileBytes } of routes.filter((route) => route.getMaxFileBytes)) {
    it(`refuses an oversized file at ${path}`, async () => {
      const editor = await cluster.createEditor();
      const file = Buffer.alloc(getMaxFileBytes(editor.user) + 1);
      await editor.upload(path, file).expect(413, /The file exceeds \d+ MB/);
    });

    for (const [description, content] of Object.entries(NESTED_FILES)) {
      it(`handles 20,000 nested ${description} at ${path}`, async () => {
        const { status } = await (await cluster.createEditor()).upload(path, content);
        assert.ok(status < 500, `status ${status}`);
      });
    }
  }

  it("counts a member's reports across both processes", async () => {
    const member = await server.createUser();
    const report = { postId: 'unknown', reason: 'spam' };
    const responses = await Promise.all(
      Array.from({ length: REPORTS_PER_HOUR + 10 }, (_, index) =>
        cluster.routeClient(member, index).post('/reports', report),
      ),
    );
    const countStatus = (status) => responses.filter((item) => item.status === status).length;
    assert.deepEqual([countStatus(404), countStatus(429)], [REPORTS_PER_HOUR, 10]);
  });
});
