import assert from 'node:assert/strict';
import { before, describe, it } from 'node:test';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@sarsarti/rules/nepalTime.js';
import {
  STORY_IMAGES_INCLUDE,
  updateStoryRecord,
} from '../../backend/src/lib/stories/storyRecords.js';
import { getIds } from '../../test/support/records.js';
import { insertStory } from '../../test/support/stories.js';
import { useTestServer } from '../../test/support/useTestServer.js';
import { seedStories } from './stories.js';
import { DEMO_STORIES } from './stories/catalog.js';

const findRows = ({ db }) =>
  db.story.findMany({ orderBy: { publishedAt: 'desc' }, include: STORY_IMAGES_INCLUDE });
const findRow = ({ db }, id) =>
  db.story.findUnique({ where: { id }, include: STORY_IMAGES_INCLUDE });

describe('seedStories on an empty database', () => {
  const server = useTestServer();
  before(() => seedStories(server.services));

  it('inserts every story in catalog order', async () => {
    assert.deepEqual(getIds(await findRows(server)), getIds(DEMO_STORIES));
  });

  it('dates the stories from a few minutes to about two days ago', async () => {
    const agesMs = (await findRows(server)).map((row) => server.clock.now() - row.publishedAt);
    assert.ok(agesMs[0] > 0 && agesMs[0] < 10 * MINUTE_MS);
    assert.equal(Math.round(agesMs.at(-1) / DAY_MS), 2);
  });

  it('stores each illustration once', async () => {
    const names = new Set(DEMO_STORIES.flatMap((story) => story.illustrations));
    assert.equal(await server.db.media.count(), names.size);
  });

  it("serves a story's picture to a guest", async () => {
    const { body } = await server.createGuest().get(`/stories/${DEMO_STORIES[0].id}`).expect(200);
    const { pathname } = new URL(body.imageUrls[0]);
    await server.createGuest().get(pathname).expect(200).expect('Content-Type', 'image/jpeg');
  });

  it('dates a correction between publication and now', async () => {
    const row = await server.db.story.findFirst({ where: { correctionNote: { not: null } } });
    assert.ok(row.publishedAt < row.correctedAt && row.correctedAt < server.clock.now());
  });
});

describe('seedStories on a seeded database', () => {
  const server = useTestServer();
  const [unmodifiedStory, editedStory, withdrawnStory] = DEMO_STORIES;
  before(() => seedStories(server.services));

  function seedAfter(durationMs) {
    server.clock.advance(durationMs);
    return seedStories(server.services);
  }

  it('writes nothing on the same day', async () => {
    const expected = await findRows(server);
    await seedAfter(HOUR_MS);
    assert.deepEqual(await findRows(server), expected);
  });

  it('adds no story or image on a later day', async () => {
    const countRows = () => Promise.all([server.db.story.count(), server.db.media.count()]);
    const expected = await countRows();
    await seedAfter(DAY_MS);
    assert.deepEqual(await countRows(), expected);
  });

  it('re-dates an unmodified story on each later day', async () => {
    await seedAfter(DAY_MS);
    await seedAfter(3 * DAY_MS);
    const { publishedAt } = await findRow(server, unmodifiedStory.id);
    assert.equal(server.clock.now() - publishedAt, unmodifiedStory.ageMs);
  });

  it('preserves an edited story', async () => {
    server.clock.advance(MINUTE_MS);
    const expected = await updateStoryRecord(server.services, editedStory.id, { title: 'Edited' });
    await seedAfter(DAY_MS);
    assert.deepEqual(await findRow(server, editedStory.id), expected);
  });

  it('preserves a withdrawn story', async () => {
    const expected = await updateStoryRecord(server.services, withdrawnStory.id, {
      status: 'withdrawn',
    });
    await seedAfter(DAY_MS);
    assert.deepEqual(await findRow(server, withdrawnStory.id), expected);
  });

  it('preserves a story that an editor added', async () => {
    const expected = await insertStory(server);
    await seedAfter(DAY_MS);
    assert.deepEqual(await findRow(server, expected.id), expected);
  });
});
