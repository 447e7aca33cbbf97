import { clickButton } from '../support/browser/controls.js';
import { expect, test as baseTest } from '../support/browser/fixtures.js';
import { buildRss, buildRssItem, startLoopbackServer } from '../support/feeds.js';

const FEED = buildRss(['First', 'Second', 'Third'].map((title) => buildRssItem(title)));

const getHeadline = (page) => page.getByLabel('Headline');

async function pressKeys(page, ...keys) {
  for (const key of keys) await page.keyboard.press(key);
}

const pollStories = (server) =>
  expect.poll(() => server.db.story.findMany({ orderBy: { title: 'asc' } }));

const test = baseTest.extend({
  /** The wire with the three items of FEED, the first one selected. */
  async wire({ server, openNewsroom }, provide) {
    const editor = await server.createUser({ role: 'editor' });
    await editor.upload('/desk/imports/feed', FEED, 'feed.xml').expect(200);
    const page = await openNewsroom({ path: '/wire', staff: editor });
    await expect(getHeadline(page)).toHaveValue('First');
    await provide(page);
  },

  /** A loopback server that the API may fetch from. */
  async outlet({ server }, provide) {
    const outlet = await startLoopbackServer();
    server.services.settings.allowedPrivateOrigins = [outlet.origin];
    await provide(outlet);
    outlet.stop();
  },
});

test('one key decides on an item and moves on', async ({ server, wire }) => {
  await pressKeys(wire, 'p', 'x', 'p');
  await expect(wire.getByText('The wire is clear')).toBeVisible();
  await pollStories(server).toMatchObject([
    { title: 'First', status: 'published' },
    { title: 'Third', status: 'published' },
  ]);
});

test('a held key publishes one item', async ({ wire }) => {
  await wire.keyboard.down('p');
  await wire.keyboard.down('p');
  await expect(getHeadline(wire)).toHaveValue('Second');
});

test('an item is chosen, edited and published from the keyboard', async ({ server, wire }) => {
  await pressKeys(wire, 'j', '4', 'e', 'End');
  await wire.keyboard.type(' cup tie');
  await wire.keyboard.press('Control+Enter');
  await expect(getHeadline(wire)).toHaveValue('Third');
  await pollStories(server).toMatchObject([{ title: 'Second cup tie', category: 'sports' }]);
});

test('edits to an item survive a reload', async ({ wire }) => {
  await getHeadline(wire).fill('Edited');
  await wire.reload();
  await expect(getHeadline(wire)).toHaveValue('Edited');
});

test('undo returns a dismissed item', async ({ wire }) => {
  await pressKeys(wire, 'x', 'u');
  await expect(getHeadline(wire)).toHaveValue('First');
});

test('undo withdraws a published item', async ({ server, wire }) => {
  await pressKeys(wire, 'p', 'u');
  await pollStories(server).toMatchObject([{ status: 'withdrawn' }]);
});

test('an item that could not be published returns to the queue', async ({ wire }) => {
  await wire.context().setOffline(true);
  await pressKeys(wire, 'p');
  await expect(wire.getByRole('status', { name: 'Last decision' })).toContainText('Not saved');
  await expect(wire.getByRole('button', { name: /^First/ })).toBeVisible();
});

test('an item opens as a draft in the story editor', async ({ wire }) => {
  await pressKeys(wire, 'o');
  await expect(wire.getByLabel('Source or byline')).toHaveValue('Hill Courier');
});

test('a draft opens even if the wire reloads before the other queries', async ({ wire }) => {
  await wire.route('**', async (route) => {
    const isWireRequest = route.request().url().includes('/desk/wire');
    if (!isWireRequest)
      await wire.getByRole('button', { name: /^First/ }).waitFor({ state: 'hidden' });
    await route.fallback();
  });
  await pressKeys(wire, 'o');
  await expect(wire.getByLabel('Source or byline')).toHaveValue('Hill Courier');
});

test('a feed file is previewed and then imported', async ({ wire }) => {
  const buffer = Buffer.from(buildRss(['Fourth', 'First'].map((title) => buildRssItem(title))));
  await clickButton(wire, 'Import a feed file');
  await wire
    .locator('input[type="file"]')
    .setInputFiles({ name: 'feed.xml', mimeType: 'text/xml', buffer });
  await expect(wire.getByText('1 new, 1 seen before')).toBeVisible();
  await clickButton(wire, 'Add to the wire');
  await expect(wire.getByRole('button', { name: /^Fourth/ })).toBeVisible();
  await expect(getHeadline(wire)).toHaveValue('First');
});

test('an admin adds a source, sees it fail and recover, and pauses it', async ({
  server,
  outlet,
  openNewsroom,
}) => {
  const admin = await server.createUser({ role: 'admin' });
  const page = await openNewsroom({ path: '/sources', staff: admin });
  await clickButton(page, 'Add a source');
  await page.getByLabel('Name').fill('Courier');
  await page.getByLabel('Address').fill(`${outlet.origin}/feed`);
  await clickButton(page, 'Save');

  const card = page.getByRole('article', { name: 'Courier' });
  await clickButton(card, 'Check now');
  await expect(card).toContainText('HTTP status 404');
  outlet.app.get('/feed', (request, response) => response.send(FEED));
  await clickButton(card, 'Check now');
  await expect(card).toContainText('Working');
  await clickButton(card, 'Pause');
  await expect(card).toContainText('Paused');
});
