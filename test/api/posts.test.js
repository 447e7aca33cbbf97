import assert from 'node:assert/strict';
import { beforeEach, describe, it } from 'node:test';
import { addDays } from '@sarsarti/rules/nepalTime.js';
import { TEST_DATE } from '../support/clock.js';
import {
  applyDecision,
  buildPostRequest,
  insertPendingPost,
  insertPublishedPost,
  insertReports,
  POST_FIELDS,
  uploadImage,
} from '../support/posts.js';
import { useTestServer } from '../support/useTestServer.js';

describe('community posts', () => {
  const server = useTestServer();
  let author;
  beforeEach(async () => {
    author = await server.createUser();
  });

  const submitPost = async (overrides) =>
    author.post('/posts', await buildPostRequest(author, overrides));
  const submitWithKey = (client, request) =>
    client.post('/posts', request).set('Idempotency-Key', 'draft-1');
  const listOwnPosts = async () => (await author.get('/posts/mine').expect(200)).body.items;

  for (const [type, fields] of Object.entries(POST_FIELDS)) {
    it(`accepts a ${type} post as pending`, async () => {
      const { body } = await submitPost({ type });
      assert.deepEqual([body.status, body.fields], ['pending', fields]);
    });
  }

  const INVALID_REQUESTS = [
    ['a 9-character title', 'fields.title', { fields: { title: 'x'.repeat(9) } }],
    ['a 121-character title', 'fields.title', { fields: { title: 'x'.repeat(121) } }],
    ['a 29-character summary', 'fields.summary', { fields: { summary: 'x'.repeat(29) } }],
    ['a 601-character summary', 'fields.summary', { fields: { summary: 'x'.repeat(601) } }],
    ['brief news without a category', 'category', { category: undefined }],
    ['an unknown type', 'type', { type: 'advert' }],
    ['an external image', 'imageUrl', { imageUrl: 'https://example.com/photo.jpg' }],
    [
      'a 301-character message',
      'fields.message',
      { type: 'condolence', fields: { message: 'क'.repeat(301) } },
    ],
    [
      'a future date of passing',
      'fields.dateOfPassing',
      { type: 'condolence', fields: { dateOfPassing: addDays(TEST_DATE, 1) } },
    ],
    ['a negative age', 'fields.age', { type: 'condolence', fields: { age: -1 } }],
    [
      'an unknown occasion',
      'fields.occasion',
      { type: 'congratulations', fields: { occasion: 'sale' } },
    ],
  ];
  for (const [description, fieldName, overrides] of INVALID_REQUESTS) {
    it(`rejects ${description} and names the field`, async () => {
      const { status, body } = await submitPost(overrides);
      assert.deepEqual([status, Object.keys(body.error.fields)], [400, [fieldName]]);
    });
  }

  it('reads Devanagari digits in the age and the date', async () => {
    const fields = { age: '८२', dateOfPassing: '२०२७-०१-०७' };
    const { body } = await submitPost({ type: 'condolence', fields });
    assert.deepEqual([body.fields.age, body.fields.dateOfPassing], [82, TEST_DATE]);
  });

  it('accepts a condolence without an age', async () => {
    const { body } = await submitPost({ type: 'condolence', fields: { age: undefined } });
    assert.equal(body.fields.age, null);
  });

  it("rejects another member's image", async () => {
    const { body } = await submitPost({ imageUrl: await uploadImage(await server.createUser()) });
    assert.deepEqual(body.error.fields, { imageUrl: 'Use an image that you uploaded.' });
  });

  it('creates one post for concurrent requests with one Idempotency-Key', async () => {
    const request = await buildPostRequest(author, { type: 'condolence' });
    await Promise.all([1, 2, 3].map(() => submitWithKey(author, request).expect(201)));
    assert.equal((await listOwnPosts()).length, 1);
  });

  it('rejects a used Idempotency-Key with different content', async () => {
    const request = await buildPostRequest(author);
    await submitWithKey(author, request).expect(201);
    await submitWithKey(author, { ...request, category: 'sports' }).expect(409);
  });

  it('scopes an Idempotency-Key to its author', async () => {
    const otherAuthor = await server.createUser();
    await submitWithKey(otherAuthor, await buildPostRequest(otherAuthor)).expect(201);
    const { body } = await submitWithKey(author, await buildPostRequest(author));
    assert.equal(body.authorId, author.user.id);
  });

  it('shows the author the reason for a rejection', async () => {
    await applyDecision(server, await insertPendingPost(server, author), 'reject', 'Blurred photo');
    const [post] = await listOwnPosts();
    assert.deepEqual([post.status, post.reason], ['rejected', 'Blurred photo']);
  });

  it('lists published brief news in All, Community and its own category', async () => {
    const post = await insertPublishedPost(server, author);
    for (const category of ['all', 'community', 'national']) {
      const { body } = await server.createGuest().get('/feed', { category });
      assert.deepEqual([body.items[0].kind, body.items[0].postId], ['community', post.id]);
    }
  });

  it('publishes the edited text when a resubmission is approved', async () => {
    const post = await insertPublishedPost(server, author);
    await applyDecision(server, post, 'remove');
    const request = await buildPostRequest(author, { fields: { title: 'A corrected title' } });
    await author.put(`/posts/${post.id}`, request).expect(200);
    await applyDecision(server, post, 'approve');
    const { body } = await author.get(`/stories/${post.storyId}`);
    assert.deepEqual([body.title, body.imageUrls], ['A corrected title', [request.imageUrl]]);
  });

  async function insertRemovedPostWithReaction() {
    const post = await insertPublishedPost(server, author);
    await author.put(`/stories/${post.storyId}/reaction`, { type: 'love' }).expect(200);
    return applyDecision(server, post, 'remove');
  }

  it('clears the reactions to the earlier content of a resubmitted post', async () => {
    const post = await insertRemovedPostWithReaction();
    await author.put(`/posts/${post.id}`, await buildPostRequest(author)).expect(200);
    await applyDecision(server, post, 'approve');
    const { body } = await author.get(`/stories/${post.storyId}`);
    assert.deepEqual([body.reactionCounts.love, body.myReaction], [0, null]);
  });

  it('keeps the reactions of a restored post', async () => {
    const post = await insertRemovedPostWithReaction();
    await applyDecision(server, post, 'restore');
    const { body } = await author.get(`/stories/${post.storyId}`);
    assert.deepEqual([body.reactionCounts.love, body.myReaction], [1, 'love']);
  });

  it('does not edit a published post', async () => {
    const post = await insertPublishedPost(server, author);
    await author.put(`/posts/${post.id}`, await buildPostRequest(author)).expect(409);
  });

  it('does not let another member edit or delete a post', async () => {
    const post = await insertPendingPost(server, author);
    const otherMember = await server.createUser();
    await otherMember.put(`/posts/${post.id}`, await buildPostRequest(otherMember)).expect(404);
    await otherMember.delete(`/posts/${post.id}`).expect(404);
  });

  const DECISIONS_BY_STATUS = {
    pending: [],
    published: ['approve'],
    rejected: ['reject'],
    removed: ['approve', 'remove'],
  };
  for (const [status, decisions] of Object.entries(DECISIONS_BY_STATUS)) {
    it(`deletes a ${status} post`, async () => {
      const post = await insertPendingPost(server, author);
      for (const decision of decisions) await applyDecision(server, post, decision);
      await author.delete(`/posts/${post.id}`).expect(204);
      assert.deepEqual(await listOwnPosts(), []);
    });
  }

  function listReaderPaths({ storyId, fields }) {
    return [
      '/feed',
      `/search?q=${encodeURIComponent(fields.title)}`,
      `/stories/${storyId}`,
      // Saved holds only ids, and loads its stories here.
      `/stories?ids=${storyId}`,
      `/s/${storyId}`,
    ];
  }

  async function findPathsShowingTitle(reader, post) {
    const paths = listReaderPaths(post);
    const responses = await Promise.all(paths.map((path) => reader.get(path)));
    return paths.filter((path, index) => responses[index].text.includes(post.fields.title));
  }

  const UNPUBLISH_OPERATIONS = {
    'removed by a moderator': (post) => applyDecision(server, post, 'remove'),
    'removed by reports': (post) => insertReports(server, post, 3),
    deleted: (post) => author.delete(`/posts/${post.id}`),
    async 'pending again'(post) {
      await applyDecision(server, post, 'remove');
      await author.put(`/posts/${post.id}`, post).expect(200);
    },
  };
  for (const [state, unpublishPost] of Object.entries(UNPUBLISH_OPERATIONS)) {
    it(`hides a post that is ${state} on every path`, async () => {
      const reader = await server.createUser();
      const post = await insertPublishedPost(server, author, {
        fields: { title: `Soon ${state}` },
      });
      assert.deepEqual(await findPathsShowingTitle(reader, post), listReaderPaths(post));

      await unpublishPost(post);
      assert.deepEqual(await findPathsShowingTitle(reader, post), []);
    });
  }
});
