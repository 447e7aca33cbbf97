import assert from 'node:assert/strict';
import { beforeEach, describe, it } from 'node:test';
import {
  applyDecision,
  insertPendingPost,
  insertPublishedPost,
  insertReports,
  readPost,
} from '../support/posts.js';
import { useTestServer } from '../support/useTestServer.js';

describe('reports', () => {
  const server = useTestServer();
  let author;
  let post;
  beforeEach(async () => {
    author = await server.createUser();
    post = await insertPublishedPost(server, author);
  });

  const sendReport = (client, details) =>
    client.post('/reports', { postId: post.id, reason: 'spam', ...details });
  const readStatus = async () => (await readPost(server, post)).status;
  const readReports = () => server.db.report.findMany({ where: { postId: post.id } });

  it('removes a post on three concurrent reports', async () => {
    await insertReports(server, post, 3);
    assert.equal(await readStatus(), 'removed');
  });

  it('counts one member who reports three times once', async () => {
    const reporter = await server.createUser();
    const responses = await Promise.all([1, 2, 3].map(() => sendReport(reporter)));
    assert.deepEqual(responses.map((response) => response.status).sort(), [201, 409, 409]);
    assert.equal(await readStatus(), 'published');
  });

  it('takes three new reporters to remove a restored post', async () => {
    await insertReports(server, post, 4);
    await applyDecision(server, post, 'restore');
    await insertReports(server, post, 2);
    assert.equal(await readStatus(), 'published');
    await insertReports(server, post, 1);
    assert.equal(await readStatus(), 'removed');
  });

  it('keeps the reports of a resubmitted post', async () => {
    await insertReports(server, post, 3);
    await author.put(`/posts/${post.id}`, post).expect(200);
    assert.equal((await readReports()).length, 3);
  });

  it('tells only the reporter that they reported', async () => {
    const [reporter] = await insertReports(server, post, 1);
    const isReportedBy = async (client) =>
      (await client.get('/reports/mine', { postId: post.id })).body.isReported;
    assert.deepEqual([await isReportedBy(reporter), await isReportedBy(author)], [true, false]);
  });

  it('identifies the reporter in no response', async () => {
    const [reporter] = await insertReports(server, post, 1, { isAboutAuthor: true });
    const [{ reporterHash }] = await readReports();
    const admin = await server.createUser({ role: 'admin' });
    const responses = [
      await author.get('/posts/mine').expect(200),
      await author.get(`/stories/${post.storyId}`).expect(200),
      await admin.get('/desk/posts').expect(200),
      await admin.post(`/desk/posts/${post.id}/decision`, { decision: 'remove' }).expect(200),
    ];
    const text = responses.map((response) => response.text).join();
    for (const identifier of [reporter.user.id, reporter.user.address, reporterHash]) {
      assert.ok(!text.includes(identifier));
    }
  });

  it("does not store the reporter's id", async () => {
    const [reporter] = await insertReports(server, post, 1);
    assert.ok(!JSON.stringify(await readReports()).includes(reporter.user.id));
  });

  it('erases the note of a reporter whose account is deleted, and no other', async () => {
    const [reporter] = await insertReports(server, post, 2, { note: 'I live next door.' });
    await reporter.delete('/account');
    await server.runQueuedJobs();
    const notes = (await readReports()).map((report) => report.note);
    assert.deepEqual(notes.sort(), ['I live next door.', null]);
  });

  it('rejects a note of 201 characters', async () => {
    const { body } = await sendReport(await server.createUser(), { note: 'x'.repeat(201) });
    assert.deepEqual(Object.keys(body.error.fields), ['note']);
  });

  it("rejects a report of one's own post", async () => {
    await sendReport(author).expect(400);
  });

  it('answers 404 for a pending post', async () => {
    post = await insertPendingPost(server, author);
    await sendReport(await server.createUser()).expect(404);
  });
});
