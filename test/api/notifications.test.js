import assert from 'node:assert/strict';
import { beforeEach, describe, it } from 'node:test';
import { fromNepalTime, HOUR_MS } from '@sarsarti/rules/nepalTime.js';
import { updateStoryRecord } from '../../backend/src/lib/stories/storyRecords.js';
import { TEST_DATE, TEST_START_TIME } from '../support/clock.js';
import { createFixture } from '../support/matches.js';
import { publishBreakingNews } from '../support/notifications.js';
import { insertStories } from '../support/stories.js';
import { useTestServer } from '../support/useTestServer.js';

describe('notifications', () => {
  let pushes;
  let editor;
  const pushSender = {
    async send({ tokens, title }) {
      pushes.push(...tokens.map((token) => ({ token, title })));
      return { invalidTokens: tokens.filter((token) => token === 'expired') };
    },
  };
  const server = useTestServer({ adapters: { pushSender } });

  beforeEach(async () => {
    await server.db.device.deleteMany();
    await server.runQueuedJobs();
    await server.db.notification.deleteMany();
    server.clock.set(TEST_START_TIME);
    pushes = [];
    editor = await server.createUser({ role: 'editor' });
  });

  async function readInbox() {
    const { body } = await server.createGuest().get('/notifications').expect(200);
    return body.items.map((notification) => notification.text.en.body);
  }

  const registerDevice = (fields) =>
    server
      .createGuest()
      .put('/device', { topics: ['breaking'], ...fields })
      .expect(204);

  async function pushBreakingNews() {
    await publishBreakingNews(editor);
    await server.runQueuedJobs();
  }

  it('announces only the stories marked as breaking news', async () => {
    await publishBreakingNews(editor, { title: 'Ordinary story', isBreaking: false });
    await publishBreakingNews(editor, { title: 'Urgent story' });
    assert.deepEqual(await readInbox(), ['Urgent story']);
  });

  it('removes withdrawn breaking news from the inbox', async () => {
    const { id } = await publishBreakingNews(editor);
    await updateStoryRecord(server.services, id, { status: 'withdrawn' });
    assert.deepEqual(await readInbox(), []);
  });

  it("announces a day's pack once", async () => {
    const storyIds = (await insertStories(server, 5)).map((story) => story.id);
    await editor.put(`/desk/packs/${TEST_DATE}`, { storyIds }).expect(200);
    await editor.put(`/desk/packs/${TEST_DATE}`, { storyIds }).expect(200);
    await server.runJob('announcePackWhenDue');
    assert.deepEqual(await readInbox(), ['5 stories are ready for you']);
  });

  it('announces the automatic pack at 09:00 Nepal time', async () => {
    server.clock.set(fromNepalTime('2027-01-08', '08:45'));
    await insertStories(server, 5);
    await server.runJob('announcePackWhenDue');
    assert.equal((await readInbox()).length, 0);

    server.clock.set(fromNepalTime('2027-01-08', '09:00'));
    await server.runJob('announcePackWhenDue');
    assert.equal((await readInbox()).length, 1);
  });

  it("announces a match's start and result once each", async () => {
    const match = await editor.post('/desk/matches', {
      teams: ['Nepal', 'Oman'],
      startsAt: TEST_START_TIME,
    });
    for (const status of ['live', 'finished', 'live', 'finished']) {
      await editor
        .patch(`/desk/matches/${match.body.id}`, { status, statusText: 'Nepal won' })
        .expect(200);
    }
    assert.deepEqual(await readInbox(), ['Nepal won', 'The match has started']);
  });

  it('shows a corrected result in the inbox', async () => {
    const { id } = await createFixture(editor);
    for (const statusText of ['Nepal won', 'Oman won']) {
      await editor.patch(`/desk/matches/${id}`, { status: 'finished', statusText }).expect(200);
    }
    assert.deepEqual(await readInbox(), ['Oman won']);
  });

  it('removes a deleted match from the inbox', async () => {
    const { id } = await createFixture(editor);
    await editor.patch(`/desk/matches/${id}`, { status: 'live' }).expect(200);
    await editor.delete(`/desk/matches/${id}`).expect(204);
    assert.deepEqual(await readInbox(), []);
  });

  it("pushes to the topic's subscribers, in their language", async () => {
    await registerDevice({ pushToken: 'subscribed', language: 'ne' });
    await registerDevice({ pushToken: 'unsubscribed', topics: ['pack'] });
    await pushBreakingNews();
    assert.deepEqual(pushes, [{ token: 'subscribed', title: 'ब्रेकिङ न्युज' }]);
  });

  it('pushes once to a token that moved to a new device id', async () => {
    await registerDevice({ pushToken: 'moved' });
    await registerDevice({ pushToken: 'moved' });
    await pushBreakingNews();
    assert.equal(pushes.length, 1);
  });

  it('deletes a token that the sender reports as invalid', async () => {
    await registerDevice({ pushToken: 'expired' });
    await pushBreakingNews();
    assert.equal((await server.db.device.findFirst()).pushToken, null);
  });

  it('does not push a story that was withdrawn while its push was queued', async () => {
    await registerDevice({ pushToken: 'subscribed' });
    const { id } = await publishBreakingNews(editor);
    await editor.post(`/desk/stories/${id}/withdrawal`).expect(200);
    await server.runQueuedJobs();
    assert.deepEqual(pushes, []);
  });

  it('does not push a notification that was queued over two hours ago', async () => {
    await registerDevice({ pushToken: 'subscribed' });
    await publishBreakingNews(editor);
    server.clock.advance(2 * HOUR_MS + 1);
    await server.runQueuedJobs();
    assert.deepEqual(pushes, []);
  });

  it('pushes once to each device across batches', async () => {
    const tokens = Array.from({ length: 1200 }, (_, index) => `token-${index}`);
    await server.db.device.createMany({
      data: tokens.map((id) => ({ id, pushToken: id, topics: ['breaking'] })),
    });
    await pushBreakingNews();
    assert.deepEqual(pushes.map((push) => push.token).sort(), tokens.sort());
  });
});
