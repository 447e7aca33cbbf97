import assert from 'node:assert/strict';
import { beforeEach, describe, it } from 'node:test';
import { insertPublishedPost } from '../support/posts.js';
import { useTestServer } from '../support/useTestServer.js';

describe('blocks', () => {
  const server = useTestServer();
  let reader;
  let post;
  beforeEach(async () => {
    reader = await server.createUser();
    post = await insertPublishedPost(server, await server.createUser({ displayName: 'Bikash' }));
    await reader.put(`/blocks/${post.authorId}`).expect(204);
  });

  const isInFeed = async (client) => (await client.get('/feed')).text.includes(post.id);

  it("hides the author's posts from the blocker only", async () => {
    assert.deepEqual([await isInFeed(reader), await isInFeed(server.createGuest())], [false, true]);
  });

  it('lists an account that was blocked twice once', async () => {
    await reader.put(`/blocks/${post.authorId}`).expect(204);
    const { body } = await reader.get('/blocks');
    assert.deepEqual(body.items, [{ id: post.authorId, displayName: 'Bikash' }]);
  });

  it('restores the posts after unblocking', async () => {
    await reader.delete(`/blocks/${post.authorId}`).expect(204);
    assert.ok(await isInFeed(reader));
  });

  it('rejects blocking yourself', async () => {
    await reader.put(`/blocks/${reader.user.id}`).expect(400);
  });

  it('answers 404 for an unknown account', async () => {
    await reader.put('/blocks/unknown').expect(404);
  });
});
