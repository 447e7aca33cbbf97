import assert from 'node:assert/strict';
import { beforeEach, describe, it } from 'node:test';
import { STANDARD_REASONS } from '@sarsarti/rules/moderation.js';
import {
  buildPostRequest,
  insertPendingPost,
  insertPublishedPost,
  insertReports,
} from '../support/posts.js';
import { getIds } from '../support/records.js';
import { useTestServer } from '../support/useTestServer.js';

describe('moderation', () => {
  const server = useTestServer();
  let moderator;
  let author;
  beforeEach(async () => {
    await server.db.post.deleteMany();
    moderator = await server.createUser({ role: 'moderator' });
    author = await server.createUser();
  });

  const sendDecision = (post, body) => moderator.post(`/desk/posts/${post.id}/decision`, body);
  const listItems = async (path, query) =>
    (await moderator.get(path, query).expect(200)).body.items;
  const setStatus = (client, status) =>
    moderator.patch(`/desk/members/${client.user.id}`, { status });

  it('orders the queue by urgency, then by time waited', async () => {
    const older = await insertPendingPost(server, author);
    const newer = await insertPendingPost(server, author);
    const condolence = await insertPendingPost(server, author, { type: 'condolence' });
    const reported = await insertPublishedPost(server, author);
    const removed = await insertPublishedPost(server, author);
    await insertReports(server, reported, 1);
    await insertReports(server, removed, 3);
    assert.deepEqual(
      getIds(await listItems('/desk/posts')),
      getIds([removed, reported, condolence, older, newer]),
    );
  });

  it('counts only the waiting posts', async () => {
    await insertPendingPost(server, author);
    await insertPublishedPost(server, author);
    await moderator.get('/desk/posts/waiting-count').expect({ count: 1 });
  });

  it('omits the posts of a deleted account from the queue', async () => {
    await insertPendingPost(server, author);
    await author.delete('/account');
    assert.deepEqual(await listItems('/desk/posts'), []);
  });

  it('applies exactly one of two concurrent decisions', async () => {
    const post = await insertPendingPost(server, author);
    const responses = await Promise.all(
      ['approve', 'reject'].map((decision) => sendDecision(post, { decision })),
    );
    assert.deepEqual(responses.map((response) => response.status).sort(), [200, 409]);
    assert.equal(await server.db.auditEntry.count({ where: { targetId: post.id } }), 1);
  });

  it('does not approve a post that was edited after the moderator loaded it', async () => {
    const post = await insertPendingPost(server, author);
    const [{ version }] = await listItems('/desk/posts');
    await author.put(`/posts/${post.id}`, { ...post, category: 'sports' }).expect(200);
    await sendDecision(post, { decision: 'approve', version }).expect(409);
  });

  it("gives a default reason in the post's language", async () => {
    const fields = { name: 'सीता राई', message: 'धेरै धेरै बधाई छ।' };
    const post = await insertPendingPost(server, author, { type: 'congratulations', fields });
    const { body } = await sendDecision(post, { decision: 'reject' });
    assert.equal(body.reason, STANDARD_REASONS.other.ne);
  });

  it('restores a post with its original publication time', async () => {
    const post = await insertPublishedPost(server, author);
    const { body: expectedStory } = await author.get(`/stories/${post.storyId}`);
    await sendDecision(post, { decision: 'remove' }).expect(200);
    server.clock.advance(60_000);
    await sendDecision(post, { decision: 'restore' }).expect(200);
    await author.get(`/stories/${post.storyId}`).expect(expectedStory);
  });

  for (const decision of ['restore', 'remove']) {
    it(`takes a reported post out of the queue on "${decision}"`, async () => {
      const post = await insertPublishedPost(server, author);
      await insertReports(server, post, 3);
      await sendDecision(post, { decision }).expect(200);
      assert.deepEqual(await listItems('/desk/posts'), []);
    });
  }

  it("keeps a deleted post in its author's history", async () => {
    const post = await insertPendingPost(server, author);
    await sendDecision(post, { decision: 'reject' });
    await author.delete(`/posts/${post.id}`);
    const [member] = await listItems('/desk/members', { q: author.user.id });
    assert.deepEqual(member.history, { submitted: 1, approved: 0, rejected: 1, removed: 0 });
  });

  it('suspends the author together with a decision', async () => {
    const post = await insertPendingPost(server, author);
    await sendDecision(post, { decision: 'reject', suspendAuthor: true }).expect(200);
    await author.put(`/posts/${post.id}`, post).expect(403);
  });

  it('lets a reinstated member post again', async () => {
    const request = await buildPostRequest(author);
    await setStatus(author, 'suspended').expect(200);
    await author.post('/posts', request).expect(403);
    await setStatus(author, 'active').expect(200);
    await author.post('/posts', request).expect(201);
  });

  it('does not suspend staff', async () => {
    await setStatus(await server.createUser({ role: 'admin' }), 'suspended').expect(409);
  });

  it('searches members by name, with operators as plain text', async () => {
    const { user } = await server.createUser({ displayName: "O'Neil & Gorkhali" });
    assert.deepEqual(getIds(await listItems('/desk/members', { q: "GORK & o'n" })), [user.id]);
  });

  it('rejects a word that is already listed in another case', async () => {
    await moderator.post('/desk/words', { text: 'lottery' }).expect(201);
    await moderator.post('/desk/words', { text: ' LOTTERY ' }).expect(400);
  });

  it('removes a listed word', async () => {
    const { body: word } = await moderator.post('/desk/words', { text: 'jackpot' });
    await moderator.delete(`/desk/words/${word.id}`).expect(204);
    assert.ok(!getIds(await listItems('/desk/words')).includes(word.id));
  });
});
