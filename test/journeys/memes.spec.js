import { openTab } from '../support/browser/app.js';
import { expect, test } from '../support/browser/fixtures.js';
import { createImage } from '../support/stories.js';

const ALT_TEXT = 'A rhino waits at a bus stop';

let desk;

test.beforeEach(async ({ server, openNewsroom }) => {
  desk = await openNewsroom({ path: '/memes', staff: await server.createUser({ role: 'editor' }) });
  const buffer = await createImage({ width: 400, height: 800 }).png().toBuffer();
  await desk
    .locator('input[type=file]')
    .setInputFiles({ name: 'meme.png', mimeType: 'image/png', buffer });
  await expect(desk.getByAltText('The chosen picture')).toBeVisible();
  await desk.getByLabel('Description').fill(ALT_TEXT);
  await desk.getByRole('button', { name: 'Publish meme' }).click();
  await expect(desk.getByRole('article')).toContainText(ALT_TEXT);
});

test('a published meme appears in the app uncropped, with its alt text', async ({ openApp }) => {
  const page = await openApp();
  await openTab(page, 'Discover');
  await page.getByRole('button', { name: 'Memes 1 new today' }).click();
  const { width, height } = await page.getByLabel(ALT_TEXT).boundingBox();
  expect(height / width).toBeCloseTo(2);
});

test('a deleted meme leaves the app', async ({ openApp }) => {
  await desk.getByRole('button', { name: 'Delete' }).click();
  await desk.getByRole('dialog').getByRole('button', { name: 'Delete' }).click();
  await expect(desk.getByText('No memes yet')).toBeVisible();
  const page = await openApp({ path: '/memes' });
  await expect(page.getByText('No memes yet')).toBeVisible();
});

test('Share hands the image to the system share sheet', async ({ openApp }) => {
  const page = await openApp({ path: '/memes' });
  await page.getByRole('button', { name: 'Share' }).click();
  await expect(page.getByAltText('Shared image')).toHaveJSProperty('naturalHeight', 800);
});
