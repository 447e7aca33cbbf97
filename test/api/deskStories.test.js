import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { before, describe, it } from 'node:test';
import { HOUR_MS } from '@sarsarti/rules/nepalTime.js';
import { RECENT_WINDOW_SIZE } from '../../backend/src/lib/search/matchQueries.js';
import { createImage, insertStories, insertStory } from '../support/stories.js';
import { useTestServer } from '../support/useTestServer.js';

const STORY = {
  title: 'Ropeway opens in Gorkha',
  summary: 'The ride takes nine minutes.',
  category: 'national',
  language: 'en',
  sourceName: 'Sarsarti desk',
  status: 'published',
};

const repeatWord = (count) => 'word '.repeat(count);

describe('the story desk', () => {
  const server = useTestServer();
  let editor;
  before(async () => {
    editor = await server.createUser({ role: 'editor' });
  });

  const postStory = (fields) => editor.post('/desk/stories', { ...STORY, ...fields });
  const createStory = async (fields) => (await postStory(fields).expect(201)).body;
  const putStory = (story, fields) =>
    editor.put(`/desk/stories/${story.id}`, { ...story, ...fields });
  const withdrawStory = (story) => editor.post(`/desk/stories/${story.id}/withdrawal`);
  const readStory = (story) => server.createGuest().get(`/stories/${story.id}`);
  const getTimeIn = (durationMs) => new Date(server.clock.now().getTime() + durationMs);
  const scheduleStory = () => createStory({ status: 'scheduled', scheduledAt: getTimeIn(HOUR_MS) });

  async function listAuditActions(story) {
    const query = { where: { targetId: story.id }, orderBy: { id: 'asc' } };
    return (await server.db.auditEntry.findMany(query)).map((entry) => entry.action);
  }

  async function listStoryIds(query) {
    const { body } = await editor.get('/desk/stories', query).expect(200);
    return body.items.map((story) => story.id);
  }

  describe('creating', () => {
    it('publishes with only the required fields', async () => {
      const { body } = await readStory(await createStory()).expect(200);
      assert.equal(body.title, STORY.title);
    });

    it('accepts a summary of exactly 60 words', () =>
      postStory({ summary: repeatWord(60) }).expect(201));

    it('hides an incomplete draft from readers', async () => {
      const draft = await createStory({ status: 'draft', summary: '', sourceName: '' });
      await readStory(draft).expect(404);
    });

    for (const [description, field, value] of [
      ['61 words', 'summary', repeatWord(61)],
      ['a NUL character', 'title', 'Rope\0way'],
      ['a javascript: link', 'sourceUrl', 'javascript:alert(1)'],
      ['a blank summary', 'summary', ' '],
      ['a missing source', 'sourceName', undefined],
      ['an unknown category', 'category', 'weather'],
      ['the community category', 'category', 'community'],
      ['an unknown status', 'status', 'withdrawn'],
      ['an image that was not uploaded', 'imageUrls', ['https://example.com/a.jpg']],
    ]) {
      it(`rejects ${description} and names ${field}`, async () => {
        const { body } = await postStory({ [field]: value }).expect(400);
        assert.deepEqual(Object.keys(body.error.fields), [field]);
      });
    }

    it('is forbidden to a moderator', async () => {
      const moderator = await server.createUser({ role: 'moderator' });
      await moderator.post('/desk/stories', STORY).expect(403);
    });

    it('creates one story for concurrent requests with one Idempotency-Key', async () => {
      const key = randomUUID();
      const postWithKey = () => postStory().set('Idempotency-Key', key).expect(201);
      const responses = await Promise.all([postWithKey(), postWithKey(), postWithKey()]);
      assert.equal(new Set(responses.map(({ body }) => body.id)).size, 1);
      assert.deepEqual(await listAuditActions(responses[0].body), ['story.publish']);
    });

    it('answers a reused Idempotency-Key with the story that it created', async () => {
      const key = randomUUID();
      const first = await postStory().set('Idempotency-Key', key);
      const second = await postStory({ title: 'Edited' }).set('Idempotency-Key', key).expect(409);
      assert.deepEqual(second.body.story, first.body);
    });
  });

  describe('updating', () => {
    it('reorders the gallery', async () => {
      const image = await createImage().jpeg().toBuffer();
      const uploadImage = async () => (await editor.upload('/media', image)).body.imageUrl;
      const [first, second] = [await uploadImage(), await uploadImage()];
      const story = await createStory({ imageUrls: [first, second] });
      await putStory(story, { imageUrls: [second, first] }).expect(200);
      assert.deepEqual((await readStory(story)).body.imageUrls, [second, first]);
    });

    it('tells readers that published text was corrected', async () => {
      const story = await createStory();
      await putStory(story, { summary: 'It takes ten minutes.', correctionNote: 'Ten, not nine.' });
      const { body } = await readStory(story);
      assert.equal(body.correctedAt, server.clock.now().toISOString());
      assert.equal(body.correctionNote, 'Ten, not nine.');
    });

    it('does not call a change of category a correction', async () => {
      const { body } = await putStory(await createStory(), { category: 'world' }).expect(200);
      assert.equal(body.correctedAt, null);
    });

    it('does not call an edit to a draft a correction', async () => {
      const draft = await createStory({ status: 'draft' });
      const { body } = await putStory(draft, { title: 'Edited', status: 'published' }).expect(200);
      assert.equal(body.correctedAt, null);
    });

    it('accepts only one of two concurrent edits of a version', async () => {
      const story = await createStory();
      const responses = await Promise.all(['A', 'B'].map((title) => putStory(story, { title })));
      assert.deepEqual(responses.map(({ status }) => status).sort(), [200, 409]);
    });

    it('does not treat a resent update as a conflict', async () => {
      const story = await createStory();
      await putStory(story, { title: 'Edited' }).expect(200);
      const { body } = await putStory(story, { title: 'Edited' }).expect(200);
      assert.equal(body.version, 2);
    });

    it('refuses to turn a published story into a draft', async () => {
      await putStory(await createStory(), { status: 'draft' }).expect(400);
    });

    it('cannot reach a community story', async () => {
      const { id } = await insertStory(server, { kind: 'community', authorId: editor.user.id });
      await putStory({ ...STORY, id, version: 1 }).expect(404);
    });
  });

  describe('scheduling', () => {
    it('hides a story until it is due', async () => {
      const story = await scheduleStory();
      server.clock.advance(HOUR_MS - 1);
      await server.runJob('publishScheduledStories');
      await readStory(story).expect(404);
    });

    it('publishes a due story once, however many processes run the job', async () => {
      const story = await scheduleStory();
      server.clock.advance(HOUR_MS);
      await Promise.all([1, 2].map(() => server.runJob('publishScheduledStories')));
      await readStory(story).expect(200);
      assert.deepEqual(await listAuditActions(story), ['story.schedule', 'story.publish']);
    });

    it('rejects a time in the past', async () => {
      const { body } = await postStory({ status: 'scheduled', scheduledAt: getTimeIn(-1) });
      assert.deepEqual(body.error.fields, { scheduledAt: 'Choose a time in the future.' });
    });

    it('requires a time', async () => {
      const { body } = await postStory({ status: 'scheduled' });
      assert.deepEqual(body.error.fields, { scheduledAt: 'This is required.' });
    });
  });

  describe('withdrawing and deleting', () => {
    it('hides a withdrawn story from readers', async () => {
      const story = await createStory();
      await withdrawStory(story).expect(200);
      await readStory(story).expect(404);
    });

    it('restores a story under its original time', async () => {
      const story = await createStory();
      const withdrawn = (await withdrawStory(story)).body;
      server.clock.advance(HOUR_MS);
      await putStory(withdrawn, { status: 'published' }).expect(200);
      assert.equal((await readStory(story)).body.publishedAt, story.publishedAt);
    });

    it('deletes a draft', async () => {
      const { id } = await createStory({ status: 'draft' });
      await editor.delete(`/desk/stories/${id}`).expect(204);
      await editor.get(`/desk/stories/${id}`).expect(404);
    });

    it('refuses to delete a published story', async () => {
      const { id } = await createStory();
      await editor.delete(`/desk/stories/${id}`).expect(409);
    });
  });

  describe('listing', () => {
    it('finds a draft by a word of its headline', async () => {
      const draft = await createStory({ title: 'मुस्ताङको स्याउ बजारमा', status: 'draft' });
      assert.deepEqual(await listStoryIds({ q: 'मुस्ताङ' }), [draft.id]);
    });

    it('pages through matches without repeats or gaps', async () => {
      const stories = await insertStories(server, 25, { summary: 'Cardamom prices rise.' });
      const { body } = await editor.get('/desk/stories', { q: 'cardamom' });
      const laterIds = await listStoryIds({ q: 'cardamom', cursor: body.nextCursor });
      assert.deepEqual(
        [...body.items.map(({ id }) => id), ...laterIds],
        stories.map(({ id }) => id),
      );
    });

    it('finds a story that is older than the recent window', async () => {
      const story = await insertStory(server, { title: 'Pangolin sighted' });
      await server.db.$executeRaw`
        INSERT INTO "Story" (id, kind, status, category, language, title, summary, "updatedAt")
        SELECT 'newer' || number, 'editorial', 'draft', 'national', 'en', 'Newer', '', ${getTimeIn(1)}
        FROM generate_series(1, ${RECENT_WINDOW_SIZE}::int) number`;
      assert.deepEqual(await listStoryIds({ q: 'pangolin' }), [story.id]);
    });

    it('combines the search with a status', async () => {
      await createStory({ title: 'Yaks return' });
      const draft = await createStory({ title: 'Yaks leave', status: 'draft' });
      assert.deepEqual(await listStoryIds({ q: 'yaks', status: 'draft' }), [draft.id]);
    });
  });

  it('audits every step of a story', async () => {
    const draft = await createStory({ status: 'draft' });
    const published = (await putStory(draft, { status: 'published' })).body;
    await putStory(published, { title: 'Corrected' });
    await putStory((await withdrawStory(draft)).body, { status: 'published' });
    assert.deepEqual(
      await listAuditActions(draft),
      ['draft', 'publish', 'correct', 'withdraw', 'restore'].map((verb) => `story.${verb}`),
    );
  });
});
