import assert from 'node:assert/strict';
import { existsSync } from 'node:fs';
import { beforeEach, describe, it } from 'node:test';
import { buildImageUrl, getRenditionUrl, parseMediaId } from '@sarsarti/rules/images.js';
import { DAY_MS, HOUR_MS } from '@sarsarti/rules/nepalTime.js';
import {
  applyDecision,
  insertPendingPost,
  insertPublishedPost,
  uploadImage,
} from '../support/posts.js';
import { insertEditorialImage } from '../support/stories.js';
import { useTestServer } from '../support/useTestServer.js';

const fetchStatus = async (url) => (await fetch(url, { method: 'HEAD' })).status;

describe("members' images", () => {
  const server = useTestServer();
  let author;
  let imageUrl;
  beforeEach(async () => {
    author = await server.createUser();
    imageUrl = await uploadImage(author);
  });

  const publishPost = () => insertPublishedPost(server, author, { imageUrl });
  const rejectPost = async () =>
    applyDecision(server, await insertPendingPost(server, author, { imageUrl }), 'reject');

  async function isStoredAfterJobs(url) {
    await server.runQueuedJobs();
    return existsSync(server.services.mediaStore.getDirectory(parseMediaId(url)));
  }

  function runCleanupAfter(durationMs) {
    server.clock.advance(durationMs);
    return server.runJob('deleteUnusedImages');
  }

  it('serves a published image with a short cache life', async () => {
    await publishPost();
    const { headers } = await fetch(imageUrl, { method: 'HEAD' });
    assert.equal(headers.get('cache-control'), 'private, max-age=300');
  });

  it('withholds the image of a rejected post', async () => {
    await rejectPost();
    assert.equal(await fetchStatus(imageUrl), 404);
  });

  it('withholds the image of a removed post until it is restored', async () => {
    const post = await applyDecision(server, await publishPost(), 'remove');
    assert.equal(await fetchStatus(imageUrl), 404);
    await applyDecision(server, post, 'restore');
    assert.equal(await fetchStatus(imageUrl), 200);
  });

  it('still withholds the image after a resubmission', async () => {
    const post = await rejectPost();
    await author.put(`/posts/${post.id}`, post).expect(200);
    assert.equal(await fetchStatus(imageUrl), 404);
  });

  it('serves a withheld image at the signed URL that its author receives', async () => {
    await rejectPost();
    const { body } = await author.get('/posts/mine');
    assert.equal(await fetchStatus(getRenditionUrl(body.items[0].imageUrl, 'small')), 200);
  });

  it('rejects a wrong signature', async () => {
    await rejectPost();
    assert.equal(await fetchStatus(`${imageUrl}?signature=${'a'.repeat(43)}`), 404);
  });

  it('rejects a signature after two days', async () => {
    const post = await rejectPost();
    server.clock.advance(2 * DAY_MS);
    assert.equal(await fetchStatus(post.imageUrl), 404);
  });

  it("deletes a deleted post's image", async () => {
    await author.delete(`/posts/${(await publishPost()).id}`);
    assert.deepEqual(
      [await fetchStatus(imageUrl), await isStoredAfterJobs(imageUrl)],
      [404, false],
    );
  });

  it('deletes the image that a resubmission replaces', async () => {
    const post = await applyDecision(server, await publishPost(), 'remove');
    await author.put(`/posts/${post.id}`, { ...post, imageUrl: await uploadImage(author) });
    assert.ok(!(await isStoredAfterJobs(imageUrl)));
  });

  it('withholds an image as soon as the account is deleted', async () => {
    await publishPost();
    await author.delete('/account');
    assert.equal(await fetchStatus(imageUrl), 404);
  });

  it("deletes a member's unused upload after a day", async () => {
    await runCleanupAfter(23 * HOUR_MS);
    assert.ok(await isStoredAfterJobs(imageUrl));
    await runCleanupAfter(2 * HOUR_MS);
    assert.ok(!(await isStoredAfterJobs(imageUrl)));
  });

  it("keeps an editor's unused upload for two weeks", async () => {
    const editorImageUrl = await uploadImage(await server.createUser({ role: 'editor' }));
    await runCleanupAfter(13 * DAY_MS);
    assert.ok(await isStoredAfterJobs(editorImageUrl));
    await runCleanupAfter(2 * DAY_MS);
    assert.ok(!(await isStoredAfterJobs(editorImageUrl)));
  });

  it('keeps serving post images, avatars and editorial images', async () => {
    await publishPost();
    const avatarUrl = await uploadImage(author);
    await author.patch('/account', { avatarUrl }).expect(200);
    const editorialUrl = buildImageUrl(server.url, await insertEditorialImage(server));
    await runCleanupAfter(30 * DAY_MS);
    const statuses = await Promise.all([imageUrl, avatarUrl, editorialUrl].map(fetchStatus));
    assert.deepEqual(statuses, [200, 200, 200]);
  });
});
