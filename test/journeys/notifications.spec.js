import { openTab } from '../support/browser/app.js';
import { expect, test } from '../support/browser/fixtures.js';
import { TEST_DATE, TEST_START_TIME } from '../support/clock.js';
import { publishBreakingNews } from '../support/notifications.js';
import { insertStories } from '../support/stories.js';

let editor;

test.beforeEach(async ({ server }) => {
  editor = await server.createUser({ role: 'editor' });
});

/** Relaunches the app and resolves when the server has confirmed its subscriptions. */
async function waitForLiveSocket(page) {
  const confirmation = new Promise((resolve) => {
    page.on('websocket', (socket) => socket.once('framereceived', resolve));
  });
  await page.reload();
  await confirmation;
}

async function openSettings(page) {
  await openTab(page, 'Profile');
  await page.getByRole('button', { name: 'Settings' }).click();
}

for (const standIns of [['push'], []]) {
  test.describe(standIns.length > 0 ? 'with the local PushService' : 'with no PushService', () => {
    test('a guest gets a breaking news banner that opens the story', async ({ openApp }) => {
      const page = await openApp({ standIns });
      await expect(page.getByText('No stories here yet')).toBeVisible();
      await waitForLiveSocket(page);
      await publishBreakingNews(editor, { title: 'Highway reopens' });
      await page.getByRole('alert').getByText('Highway reopens').click();
      await expect(page.getByRole('heading', { name: 'Highway reopens' })).toBeVisible();
    });

    test('a guest gets no banner with that topic off', async ({ server, openApp }) => {
      const page = await openApp({ standIns });
      await openSettings(page);
      await page.getByRole('switch', { name: 'Breaking news' }).click();
      await expect
        .poll(async () => (await server.db.device.findFirst())?.topics)
        .toEqual(['pack', 'matches']);

      const frames = [];
      page.on('websocket', (socket) =>
        socket.on('framereceived', ({ payload }) => frames.push(payload)),
      );
      await waitForLiveSocket(page);
      await publishBreakingNews(editor, { title: 'Highway reopens' });
      await expect.poll(() => frames.join()).toContain('Highway reopens');
      await page.evaluate(() => new Promise(requestAnimationFrame));
      expect(await page.getByRole('alert').count()).toBe(0);
    });
  });
}

test('tapping a system notification opens its story', async ({ server, openApp }) => {
  await publishBreakingNews(editor, { title: 'Highway reopens' });
  const [notification] = (await editor.get('/notifications')).body.items;
  const page = await openApp({ standIns: ['push'] });
  await expect.poll(() => server.db.device.count()).toBe(1);
  await page.evaluate((message) => window.standIns.push.emit(message), {
    notification,
    wasOpened: true,
  });
  await expect(page.getByRole('heading', { name: 'Highway reopens' })).toBeVisible();
});

test('Settings explains a denied permission', async ({ openApp }) => {
  const page = await openApp({ standIns: ['push'] });
  await openSettings(page);
  await page.evaluate(() => {
    window.standIns.push.permission = 'denied';
    document.dispatchEvent(new Event('visibilitychange'));
  });
  await expect(page.getByText('Notifications are turned off')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Open system settings' })).toBeVisible();
});

test('the inbox opens the daily pack', async ({ server, openApp }) => {
  const storyIds = (await insertStories(server, 5)).map((story) => story.id);
  await editor.put(`/desk/packs/${TEST_DATE}`, { storyIds }).expect(200);
  const page = await openApp({ path: '/notifications' });
  await page.getByText('5 stories are ready for you').click();
  await expect(page.getByText('1 of 5')).toBeVisible();
});

test('the inbox opens the scorecard of a match', async ({ openApp }) => {
  const match = await editor.post('/desk/matches', {
    teams: ['Nepal', 'Oman'],
    startsAt: TEST_START_TIME,
  });
  await editor.patch(`/desk/matches/${match.body.id}`, { status: 'live' }).expect(200);
  const page = await openApp({ path: '/notifications' });
  await page.getByText('The match has started').click();
  await expect(page.getByRole('heading', { name: 'Nepal v Oman' })).toBeVisible();
});
