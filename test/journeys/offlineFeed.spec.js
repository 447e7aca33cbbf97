import { updateStoryRecord } from '../../backend/src/lib/stories/storyRecords.js';
import {
  advanceCards,
  countCachedImages,
  getCurrentPage,
  getCurrentTitle,
  getReaction,
  goOffline,
  goOnline,
} from '../support/browser/app.js';
import { expect, test } from '../support/browser/fixtures.js';
import { publishBreakingNews } from '../support/notifications.js';
import { insertEditorialImage, insertStories, insertStory } from '../support/stories.js';

const OFFLINE_BANNER = 'Offline — showing saved content';

const readStorage = (page) => page.evaluate(() => JSON.stringify(localStorage));

function recordRequestUrls(page) {
  const urls = [];
  page.on('request', (request) => urls.push(request.url()));
  return urls;
}

test('50 cards and their images open after an offline relaunch', async ({ server, openApp }) => {
  await insertStories(server, 50, { mediaIds: [await insertEditorialImage(server)] });
  const page = await openApp();
  for (const cardNumber of [1, 20, 39]) {
    await expect(page.getByText(`Story ${cardNumber + 2}`, { exact: true })).toBeAttached();
    await advanceCards(page, 19);
  }
  await expect.poll(() => countCachedImages(page)).toBe(1);

  await goOffline(page);
  await page.reload();
  await expect(page.getByText(OFFLINE_BANNER)).toBeVisible();
  await advanceCards(page, 49);
  await expect(getCurrentTitle(page)).toHaveText('Story 50');
  await expect(getCurrentPage(page).locator('img[src^="blob:"]')).toBeAttached();
});

test('reacting is disabled while offline', async ({ server, openApp }) => {
  await insertStory(server);
  const page = await openApp({ member: await server.createUser() });
  await expect(getReaction(page, 'Like')).toBeEnabled();
  await goOffline(page);
  await expect(getReaction(page, 'Like')).toBeDisabled();
});

test('reconnecting keeps the reader on their card', async ({ server, openApp }) => {
  await insertStories(server, 5);
  const page = await openApp();
  await expect(getCurrentTitle(page)).toHaveText('Story 1');
  await goOffline(page);
  await page.reload();
  await expect(getCurrentTitle(page)).toHaveText('Story 1');
  await advanceCards(page, 2);

  await insertStories(server, 25, { title: 'Published meanwhile' });
  await goOnline(page);
  await expect(page.getByRole('button', { name: 'New stories' })).toBeVisible();
  await expect(getCurrentTitle(page)).toHaveText('Story 3');
});

test('a captive portal counts as offline until the server answers again', async ({
  server,
  openApp,
}) => {
  await insertStories(server, 1);
  const page = await openApp();
  await expect(getCurrentTitle(page)).toHaveText('Story 1');
  await page.route(`${server.url}/**`, (route) =>
    route.fulfill({ contentType: 'text/html', body: '<h1>Log in to Wi-Fi</h1>' }),
  );
  await page.reload();
  await expect(page.getByText(OFFLINE_BANNER)).toBeVisible();
  await expect(getCurrentTitle(page)).toHaveText('Story 1');

  await page.unrouteAll();
  await expect(page.getByText(OFFLINE_BANNER)).toBeHidden();
});

test('a withdrawn story is erased from the device', async ({ server, openApp }) => {
  const { id } = await insertStory(server, { title: 'Published in error' });
  const page = await openApp();
  await expect.poll(() => readStorage(page)).toContain('Published in error');
  await updateStoryRecord(server.services, id, { status: 'withdrawn' });
  await page.reload();
  await expect.poll(() => readStorage(page)).not.toContain('Published in error');
});

test('withdrawn breaking news is erased from the saved inbox', async ({ server, openApp }) => {
  const editor = await server.createUser({ role: 'editor' });
  const { id } = await publishBreakingNews(editor, { title: 'Published in error' });
  const page = await openApp({ path: '/notifications' });
  const readSavedInbox = () =>
    page.evaluate(() => localStorage.getItem('query-["notifications"]') ?? '');
  await expect.poll(readSavedInbox).toContain('Published in error');
  await updateStoryRecord(server.services, id, { status: 'withdrawn' });
  await page.goto(new URL('/', page.url()).href);
  await expect.poll(readSavedInbox).not.toContain('Published in error');
});

test.describe('a kept story beyond the first page', () => {
  async function keepOldStory({ server, openApp }) {
    const { id } = await insertStory(server, { title: 'Kept story' });
    const page = await openApp();
    await expect.poll(() => readStorage(page)).toContain('Kept story');
    await insertStories(server, 25);
    return { id, page };
  }

  test('is downloaded again after an edit', async ({ server, openApp }) => {
    const { id, page } = await keepOldStory({ server, openApp });
    await updateStoryRecord(server.services, id, { title: 'Edited story' });
    await page.reload();
    await expect.poll(() => readStorage(page)).toContain('Edited story');
  });

  test('gets new reaction counts without its text', async ({ server, openApp }) => {
    const { id, page } = await keepOldStory({ server, openApp });
    await (await server.createUser()).put(`/stories/${id}/reaction`, { type: 'love' });
    const requestUrls = recordRequestUrls(page);
    await page.reload();
    await expect.poll(() => readStorage(page)).toContain(String.raw`\"love\":1`);
    expect(requestUrls.filter((url) => url.includes('/stories?'))).toEqual([]);
  });
});

test("a card's image and its offline copy are one download", async ({ server, openApp }) => {
  const page = await openApp();
  await expect(page.getByText('No stories here yet')).toBeVisible();
  await insertStory(server, { mediaIds: [await insertEditorialImage(server)] });
  const requestUrls = recordRequestUrls(page);
  await page.reload();
  await expect(getCurrentPage(page).locator('img[src^="blob:"]')).toBeAttached();
  expect(requestUrls.filter((url) => url.includes('/media/'))).toHaveLength(1);
});
