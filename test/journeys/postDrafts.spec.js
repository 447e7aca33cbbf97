import sharp from 'sharp';
import { MAX_MEMBER_IMAGE_BYTES } from '@sarsarti/rules/images.js';
import { goOffline } from '../support/browser/app.js';
import { getButton, getField } from '../support/browser/controls.js';
import { expect, test } from '../support/browser/fixtures.js';
import {
  chooseFile,
  expectPendingPost,
  fillPostForm,
  openPostForm,
  previewAndPublish,
} from '../support/browser/posts.js';
import { signInThroughApp } from '../support/browser/signIn.js';
import { POST_FIELDS } from '../support/posts.js';
import { createImage } from '../support/stories.js';

const EXIF_ROTATE_90 = 6;

let member;
let page;
test.beforeEach(async ({ server, openApp }) => {
  member = await server.createUser();
  page = await openApp({ member });
});

/** The grain is coarse enough to survive scaling to 1600 px, where the photo still exceeds 1 MB. */
async function createNoisyPhoto() {
  const noise = { type: 'gaussian', mean: 128, sigma: 200 };
  const grain = await sharp({ create: { width: 1600, height: 1200, channels: 3, noise } })
    .jpeg({ quality: 95 })
    .toBuffer();
  return sharp(grain).resize(4000, 3000, { kernel: 'nearest' }).jpeg().toBuffer();
}

async function publishPhoto(server, photo) {
  await fillPostForm(page, { photo });
  await previewAndPublish(page);
  await expectPendingPost(page);
  return server.db.media.findFirst();
}

test('a noisy 12-megapixel photo arrives within the limits', async ({ server }) => {
  const photo = await createNoisyPhoto();
  const resizedOnly = await sharp(photo).resize(1600).jpeg({ quality: 80 }).toBuffer();
  expect(resizedOnly.length).toBeGreaterThan(MAX_MEMBER_IMAGE_BYTES);

  expect(await publishPhoto(server, photo)).toMatchObject({ width: 1600, height: 1200 });
});

test('a sideways photo arrives upright', async ({ server }) => {
  const photo = await createImage({ width: 2000, height: 1500 })
    .withMetadata({ orientation: EXIF_ROTATE_90 })
    .jpeg()
    .toBuffer();
  expect(await publishPhoto(server, photo)).toMatchObject({ width: 1200, height: 1600 });
});

test('a file that is not an image is refused at the field', async () => {
  await openPostForm(page, 'brief_news');
  await chooseFile(page, Buffer.from('not an image'));
  await expect(page.getByText('That photo could not be opened.')).toBeVisible();
});

for (const [description, path] of [
  ['the upload', '/media'],
  ['the post', '/posts'],
]) {
  test(`Retry posts once after the response to ${description} is lost`, async ({ server }) => {
    await fillPostForm(page);
    const dropResponse = (route) => route.fetch().then(() => route.abort());
    await page.route(`${server.url}${path}`, dropResponse, { times: 1 });
    await previewAndPublish(page);

    await getButton(page, 'Retry').click();
    await expectPendingPost(page);
    expect(await server.db.post.count()).toBe(1);
  });
}

test('a draft and its photo survive a relaunch', async () => {
  await fillPostForm(page);
  await page.goto(new URL(page.url()).origin);

  await openPostForm(page, 'brief_news');
  await expect(getField(page, 'Title')).toHaveValue(POST_FIELDS.brief_news.title);
  await previewAndPublish(page);
  await expectPendingPost(page);
});

async function publishWithExpiredToken(server) {
  await fillPostForm(page);
  await getButton(page, 'Preview').click();
  await server.db.session.deleteMany();
  await getButton(page, 'Publish').click();
}

test('a draft survives an expired token', async ({ server }) => {
  await publishWithExpiredToken(server);
  await signInThroughApp(page, server, member.user.address);
  await getButton(page, 'Retry').click();
  await expectPendingPost(page);
});

test('a draft is not passed to the next member who signs in', async ({ server }) => {
  await publishWithExpiredToken(server);
  await signInThroughApp(page, server, 'next@example.com');
  await openPostForm(page, 'brief_news');
  await expect(getField(page, 'Title')).toHaveValue('');
});

test('a discarded draft is cleared', async () => {
  await fillPostForm(page);
  await getButton(page, 'Discard draft').click();
  await getButton(page, 'Discard').click();
  await openPostForm(page, 'brief_news');
  await expect(getField(page, 'Title')).toHaveValue('');
});

test('Publish is disabled while offline', async () => {
  await fillPostForm(page);
  await goOffline(page);
  await getButton(page, 'Preview').click();
  await expect(getButton(page, 'Publish')).toBeDisabled();
});
