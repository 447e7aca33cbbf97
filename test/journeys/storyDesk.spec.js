import { getMonthLengths } from '@sarsarti/rules/bikramSambat.js';
import { getCurrentTitle, swipeToNextCard } from '../support/browser/app.js';
import { clickButton } from '../support/browser/controls.js';
import { expect, test } from '../support/browser/fixtures.js';
import { createImage, insertStory } from '../support/stories.js';

const TITLE = 'Ropeway opens in Gorkha';
const SUMMARY = 'The ride to the ridge takes nine minutes.';

const getField = (page, label) => page.getByLabel(label, { exact: true });

async function fillStory(page) {
  await getField(page, 'Headline').fill(TITLE);
  await getField(page, 'Summary').fill(SUMMARY);
  await getField(page, 'Source or byline').fill('Sarsarti desk');
}

async function addPhotos(page, count) {
  const buffer = await createImage().jpeg().toBuffer();
  const files = Array(count).fill({ name: 'photo.jpg', mimeType: 'image/jpeg', buffer });
  await page.locator('input[type="file"]').setInputFiles(files);
  await expect(page.getByAltText(`Photo ${count}`)).toBeVisible();
}

async function signInByCode(page, server, { address }) {
  await getField(page, 'E-mail address').fill(address);
  await clickButton(page, 'Send code');
  await expect(getField(page, 'Six-digit code')).toBeVisible();
  await getField(page, 'Six-digit code').fill(server.mailbox.getLatestCode(address));
  await clickButton(page, 'Sign in');
}

/** The next save reaches the server, but its response is lost. */
function dropNextResponse(page) {
  const dropResponse = async (route) => {
    await route.fetch();
    await route.abort();
  };
  return page.route('**/desk/stories', dropResponse, { times: 1 });
}

let editor;
test.beforeEach(async ({ server }) => {
  editor = await server.createUser({ role: 'editor' });
});

test('an editor signs in and publishes a story with a photo, and a reader opens it', async ({
  server,
  openNewsroom,
  openApp,
}) => {
  const newsroom = await openNewsroom({ path: '/stories' });
  await signInByCode(newsroom, server, editor.user);
  await newsroom.getByRole('link', { name: 'New story' }).click();
  await fillStory(newsroom);
  await addPhotos(newsroom, 1);
  await getField(newsroom, 'Photo credit').fill('Maya Gurung');
  await getField(newsroom, 'Longer text').fill('Tickets are free until Saturday.');
  await clickButton(newsroom, 'Publish');
  await expect(newsroom.getByText('Story published')).toBeVisible();
  await insertStory(server, { title: 'A newer story' });

  const app = await openApp();
  await expect(getCurrentTitle(app)).toHaveText('A newer story');
  await swipeToNextCard(app);
  await expect(getCurrentTitle(app)).toHaveText(TITLE);
  await getCurrentTitle(app).click();
  await expect(app.getByText('Tickets are free until Saturday.')).toBeVisible();
  await expect(app.getByText('Photo: Maya Gurung')).toBeVisible();
  const photos = app.locator('img[src*="/media/"], img[src^="blob:"]');
  await expect(photos.last()).not.toHaveJSProperty('naturalWidth', 0);
});

test('the preview sets the text as the card on a small phone does', async ({
  server,
  openNewsroom,
  openApp,
}) => {
  const summary = Array(7).fill(SUMMARY).join(' ');
  const title = `${TITLE} after six years of work on the steepest ridge in the district`;
  const { id } = await insertStory(server, { title, summary });
  const newsroom = await openNewsroom({ path: `/stories/${id}`, staff: editor });
  const app = await openApp();
  const measureSummary = (root) =>
    root
      .getByText(summary)
      .evaluate((text) => [getComputedStyle(text).fontSize, text.offsetHeight]);
  await expect(async () => {
    const preview = newsroom.getByRole('figure', { name: 'Card preview' });
    expect(await measureSummary(preview)).toEqual(await measureSummary(app));
  }).toPass();
});

test('a summary of 61 words is counted and refused', async ({ openNewsroom }) => {
  const page = await openNewsroom({ path: '/stories/new', staff: editor });
  await fillStory(page);
  await getField(page, 'Summary').fill('शब्द '.repeat(61));
  await expect(page.getByText('61 of 60 words')).toBeVisible();
  await clickButton(page, 'Publish');
  await expect(page.getByText('Use at most 60 words.')).toBeVisible();
});

test('a reordered gallery is saved in its new order', async ({ server, openNewsroom }) => {
  const page = await openNewsroom({ path: '/stories/new', staff: editor });
  await fillStory(page);
  await addPhotos(page, 2);
  const secondPhotoUrl = await page.getByAltText('Photo 2').getAttribute('src');
  await clickButton(page, 'Move photo 2 earlier');
  await clickButton(page, 'Save draft');
  await expect(page.getByText('Draft saved')).toBeVisible();
  const { mediaId } = await server.db.storyImage.findFirst({ where: { position: 0 } });
  expect(secondPhotoUrl).toContain(mediaId);
});

test('typed text survives a reload, until it is saved', async ({ openNewsroom }) => {
  const page = await openNewsroom({ path: '/stories/new', staff: editor });
  await fillStory(page);
  await page.reload();
  await expect(getField(page, 'Summary')).toHaveValue(SUMMARY);
  await clickButton(page, 'Save draft');
  await page.getByRole('link', { name: 'New story' }).click();
  await expect(getField(page, 'Summary')).toHaveValue('');
});

test('typed text survives an expired sign-in', async ({ server, openNewsroom }) => {
  const page = await openNewsroom({ path: '/stories/new', staff: editor });
  await fillStory(page);
  await server.db.session.deleteMany();
  await clickButton(page, 'Publish');
  await signInByCode(page, server, editor.user);
  await clickButton(page, 'Publish');
  await expect(page.getByText('Story published')).toBeVisible();
  expect(await server.db.story.findMany()).toMatchObject([{ summary: SUMMARY }]);
});

test('the second of two editors keeps their text and merges it', async ({
  server,
  openNewsroom,
}) => {
  const { id } = await insertStory(server);
  const page = await openNewsroom({ path: `/stories/${id}`, staff: editor });
  await getField(page, 'Summary').fill(SUMMARY);
  const otherEditor = await server.createUser({ role: 'editor' });
  const { body: story } = await otherEditor.get(`/desk/stories/${id}`);
  await otherEditor.put(`/desk/stories/${id}`, { ...story, title: TITLE }).expect(200);

  await clickButton(page, 'Publish correction');
  await expect(page.getByRole('alert', { name: /changed while you/ })).toContainText(TITLE);
  await expect(getField(page, 'Summary')).toHaveValue(SUMMARY);
  await clickButton(page, 'Put my changes on top');
  await clickButton(page, 'Publish correction');
  await expect(page.getByText('Story published')).toBeVisible();
  expect(await server.db.story.findMany()).toMatchObject([{ title: TITLE, summary: SUMMARY }]);
});

test('resending a story whose response was lost does not duplicate it', async ({
  server,
  openNewsroom,
}) => {
  const page = await openNewsroom({ path: '/stories/new', staff: editor });
  await fillStory(page);
  await dropNextResponse(page);
  await clickButton(page, 'Publish');
  await expect(page.getByText('The server cannot be reached.')).toBeVisible();
  await page.reload();
  await clickButton(page, 'Publish');
  await expect(page.getByText('Story published')).toBeVisible();
  expect(await server.db.story.count()).toBe(1);
});

test('a different story typed after a lost response does not replace the first', async ({
  server,
  openNewsroom,
}) => {
  const page = await openNewsroom({ path: '/stories/new', staff: editor });
  await fillStory(page);
  await dropNextResponse(page);
  await clickButton(page, 'Publish');
  await expect(page.getByText('The server cannot be reached.')).toBeVisible();
  await getField(page, 'Headline').fill('Another story');
  await clickButton(page, 'Publish');
  await clickButton(page, 'This is a different story');
  await clickButton(page, 'Publish');
  await expect(page.getByText('Story published')).toBeVisible();
  expect(await server.db.story.count()).toBe(2);
});

test('a story is scheduled in Nepal time from another time zone', async ({
  server,
  openNewsroom,
}) => {
  const page = await openNewsroom({
    path: '/stories/new',
    staff: editor,
    timezoneId: 'Asia/Qatar',
  });
  await fillStory(page);
  await getField(page, 'Publish later').check();
  await getField(page, 'Nepal time').fill('१८:००');
  await clickButton(page, 'Schedule');
  await expect(page.getByText('Story scheduled')).toBeVisible();
  const { publishedAt } = await server.db.story.findFirst();
  expect(publishedAt.toISOString()).toBe('2027-01-07T12:15:00.000Z');
});

async function scheduleStory(page, date) {
  await fillStory(page);
  await getField(page, 'Publish later').check();
  await getField(page, 'Date').fill(date);
  await getField(page, 'Nepal time').fill('18:00');
  await clickButton(page, 'Schedule');
}

const findPublicationTime = async ({ db }) =>
  (await db.story.findFirst())?.publishedAt.toISOString();

for (const date of ['2083-09-24', '२४ पुस २०८३', '२०२७-०१-०८']) {
  test(`a story is scheduled for "${date}"`, async ({ server, openNewsroom }) => {
    await scheduleStory(await openNewsroom({ path: '/stories/new', staff: editor }), date);
    await expect.poll(() => findPublicationTime(server)).toBe('2027-01-08T12:15:00.000Z');
  });
}

test('a scheduled BS date follows corrected month lengths', async ({ server, openNewsroom }) => {
  const monthLengths = getMonthLengths(2083).with(8, 31);
  await editor.put('/desk/calendar/years/2083', { monthLengths }).expect(204);
  await scheduleStory(await openNewsroom({ path: '/stories/new', staff: editor }), '2083-09-31');
  await expect.poll(() => findPublicationTime(server)).toBe('2027-01-15T12:15:00.000Z');
});

test('a scheduled BS date that does not exist is explained', async ({ openNewsroom }) => {
  const page = await openNewsroom({ path: '/stories/new', staff: editor });
  await scheduleStory(page, '2083-09-31');
  await expect(page.getByText('does not exist: Poush 2083 has 30 days.')).toBeVisible();
});

test('breaking news is published only after a confirmation', async ({ server, openNewsroom }) => {
  const page = await openNewsroom({ path: '/stories/new', staff: editor });
  await fillStory(page);
  await getField(page, 'Breaking news').check();
  await clickButton(page, 'Publish');
  await expect(page.getByRole('dialog')).toContainText('cannot be recalled');
  expect(await server.db.story.count()).toBe(0);
  await clickButton(page, 'Publish and alert');
  await expect.poll(() => server.db.story.count({ where: { isBreaking: true } })).toBe(1);
});

test('an editor finds a story and withdraws it', async ({ server, openNewsroom }) => {
  const { id } = await insertStory(server, { title: TITLE });
  const other = await insertStory(server);
  const page = await openNewsroom({ path: '/stories', staff: editor });
  await expect(page.getByText(other.title)).toBeVisible();
  await page.getByRole('searchbox').fill('ropeway');
  await expect(page.getByText(other.title)).toBeHidden();
  await page.getByRole('link', { name: TITLE }).click();
  await clickButton(page, 'Withdraw');
  await clickButton(page.getByRole('dialog'), 'Withdraw');
  await expect(page.getByRole('button', { name: 'Publish again' })).toBeVisible();
  await server.createGuest().get(`/stories/${id}`).expect(404);
});

test('a saved draft is published without further edits', async ({ server, openNewsroom }) => {
  const { id } = await insertStory(server, { status: 'draft', publishedAt: null });
  const page = await openNewsroom({ path: `/stories/${id}`, staff: editor });
  await clickButton(page, 'Publish');
  await expect(page.getByText('Story published')).toBeVisible();
  await server.createGuest().get(`/stories/${id}`).expect(200);
});

test('a deleted draft leaves the list', async ({ server, openNewsroom }) => {
  const { id } = await insertStory(server, { status: 'draft', publishedAt: null });
  const page = await openNewsroom({ path: `/stories/${id}`, staff: editor });
  await clickButton(page, 'Delete');
  await clickButton(page.getByRole('dialog'), 'Delete');
  await expect(page.getByText('No stories yet')).toBeVisible();
});
