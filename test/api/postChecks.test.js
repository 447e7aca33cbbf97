import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { beforeEach, describe, it } from 'node:test';
import { HOUR_MS } from '@sarsarti/rules/nepalTime.js';
import {
  applyDecision,
  insertPendingPost,
  insertPublishedPost,
  readPost,
} from '../support/posts.js';
import { useTestServer } from '../support/useTestServer.js';

describe('automatic checks', () => {
  const server = useTestServer();
  let author;
  beforeEach(async () => {
    author = await server.createUser();
    await insertPublishedPost(server, author);
    server.clock.advance(HOUR_MS);
  });

  const buildUniqueFields = () => ({ title: `Notice ${randomUUID()}` });

  async function submitAndCheck({ fields, ...overrides } = {}) {
    const post = await insertPendingPost(server, author, {
      fields: { ...buildUniqueFields(), ...fields },
      ...overrides,
    });
    await server.runQueuedJobs();
    return readPost(server, post);
  }

  function assertHeld(post, expectedFlags) {
    assert.deepEqual([post.status, post.flags], ['pending', expectedFlags]);
  }

  it('publishes a clean post by an author who has an approved one', async () => {
    const post = await submitAndCheck();
    await server.createGuest().get(`/stories/${post.storyId}`).expect(200);
  });

  it('holds a first post', async () => {
    author = await server.createUser();
    assertHeld(await submitAndCheck(), ['first_post']);
  });

  it('holds every condolence', async () => {
    assertHeld(await submitAndCheck({ type: 'condolence' }), ['condolence']);
  });

  it('holds a post with a link', async () => {
    assertHeld(await submitAndCheck({ fields: { title: 'Details at example.com' } }), ['link']);
  });

  it('holds a post with listed words of either script, and names them', async () => {
    const moderator = await server.createUser({ role: 'moderator' });
    for (const text of ['Casino', 'जुवा']) await moderator.post('/desk/words', { text }).expect(201);
    const post = await submitAndCheck({ fields: { title: 'CASINO मा जुवाको खेल' } });
    assertHeld(post, ['listed_word']);
    assert.deepEqual(post.matchedWords, ['casino', 'जुवा']);
  });

  it('holds a repeat of a post that was deleted', async () => {
    const { id, fields } = await submitAndCheck();
    await author.delete(`/posts/${id}`);
    assertHeld(await submitAndCheck({ fields: { title: `${fields.title}!` } }), ['repeat']);
  });

  it('holds a new post that reuses the image of a rejected one', async () => {
    const { imageUrl } = await applyDecision(
      server,
      await insertPendingPost(server, author),
      'reject',
    );
    assertHeld(await submitAndCheck({ imageUrl }), ['repeat']);
  });

  it('holds the fourth post within an hour', async () => {
    for (let count = 0; count < 3; count += 1) {
      assert.equal((await submitAndCheck()).status, 'published');
    }
    assertHeld(await submitAndCheck(), ['posting_rate']);
  });

  it('holds a post whose author was suspended before the job ran', async () => {
    const post = await insertPendingPost(server, author, { fields: buildUniqueFields() });
    await server.db.user.update({ where: { id: author.user.id }, data: { status: 'suspended' } });
    await server.runQueuedJobs();
    assertHeld(await readPost(server, post), ['author_suspended']);
  });

  for (const decisions of [['reject'], ['approve', 'remove']]) {
    it(`never publishes a resubmission after "${decisions.at(-1)}"`, async () => {
      const post = await insertPendingPost(server, author, { fields: buildUniqueFields() });
      for (const decision of decisions) await applyDecision(server, post, decision);
      await author.put(`/posts/${post.id}`, post).expect(200);
      await server.runQueuedJobs();
      assertHeld(await readPost(server, post), ['resubmission']);
    });
  }
});
