import sharp from 'sharp';
import { getCurrentTitle } from '../support/browser/app.js';
import { expect, test } from '../support/browser/fixtures.js';
import { insertEditorialImage, insertStory } from '../support/stories.js';

async function openShareSheet(page) {
  await page.getByRole('button', { name: 'Share', exact: true }).click();
  return page.getByRole('dialog', { name: 'System share sheet' });
}

test('one tap hands the headline and the link to the share sheet', async ({ server, openApp }) => {
  const story = await insertStory(server);
  const sheet = await openShareSheet(await openApp());
  await expect(sheet).toContainText(`${story.title} ${server.url}/s/${story.id}`);
});

test("the shared card contains the story's image", async ({ server, openApp }) => {
  await insertStory(server, {
    mediaIds: [await insertEditorialImage(server, { background: 'lime' })],
  });
  const sheet = await openShareSheet(await openApp());
  const card = await fetch(await sheet.getByRole('img').getAttribute('src'));
  const [red, green] = await sharp(await card.arrayBuffer())
    .extract({ left: 100, top: 100, width: 1, height: 1 })
    .raw()
    .toBuffer();
  expect(green - red).toBeGreaterThan(200);
});

test('a story whose image cannot load is still shared', async ({ server, openApp }) => {
  const mediaId = await insertEditorialImage(server);
  await insertStory(server, { mediaIds: [mediaId] });
  await server.services.mediaStore.remove(mediaId);
  const sheet = await openShareSheet(await openApp());
  await expect(sheet.getByRole('img')).toBeVisible();
});

test('closing the share sheet returns to the card', async ({ server, openApp }) => {
  await insertStory(server);
  const page = await openApp();
  await (await openShareSheet(page)).getByRole('button', { name: 'Done' }).click();
  await expect(page.getByRole('button', { name: 'Share this card' })).toBeHidden();
  await expect(getCurrentTitle(page)).toBeVisible();
});
