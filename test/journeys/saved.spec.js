import { MINUTE_MS } from '@sarsarti/rules/nepalTime.js';
import { MAX_BOOKMARK_COUNT } from '@sarsarti/rules/schemas/bookmark.js';
import { countCachedImages, goOffline, goOnline, openTab } from '../support/browser/app.js';
import { expect, test } from '../support/browser/fixtures.js';
import { blockAuthorFromMenu } from '../support/browser/posts.js';
import {
  getSaveButton,
  getSavedRows,
  openSaved,
  removeSavedRow,
  saveCards,
} from '../support/browser/saved.js';
import { openSignInFromProfile, signInThroughApp } from '../support/browser/signIn.js';
import { insertPublishedPost } from '../support/posts.js';
import { insertEditorialImage, insertStories, insertStory } from '../support/stories.js';

const ADDRESS = 'sita@example.com';

/** Returns a member whose list holds `stories`, in that order. */
async function createMemberWithBookmarks(server, stories) {
  const member = await server.createUser({ address: ADDRESS });
  const changes = stories.map(({ id }, index) => {
    const savedAt = new Date(server.clock.now() - index).toISOString();
    return { storyId: id, savedAt, changedAt: savedAt };
  });
  await member.patch('/bookmarks', { changes }).expect(200);
  return member;
}

async function swipeRowLeft(page, row) {
  await row.hover();
  const { x, y, width, height } = await row.boundingBox();
  await page.mouse.move(x + width - 80, y + height / 2);
  await page.mouse.down();
  await page.mouse.move(x + 20, y + height / 2, { steps: 10 });
  await page.mouse.up();
}

/** Returns a page on Sign-in, whose member saved "Story 1" offline and then lost the session. */
async function openAppWithUnsentSave(server, openApp) {
  await insertStories(server, 1);
  const page = await openApp({ member: await server.createUser({ address: ADDRESS }) });
  await expect(getSaveButton(page)).toBeVisible();
  await goOffline(page);
  await saveCards(page, 1);
  await server.db.session.deleteMany();
  await goOnline(page);
  return page;
}

test('an empty list says so', async ({ openApp }) => {
  const page = await openApp({ path: '/saved' });
  await expect(page.getByText('Nothing saved yet')).toBeVisible();
});

test('a swipe removes a row, and Undo restores it at the same position', async ({
  server,
  openApp,
}) => {
  const member = await createMemberWithBookmarks(server, await insertStories(server, 3));
  const page = await openApp({ member, path: '/saved' });

  await swipeRowLeft(page, getSavedRows(page).filter({ hasText: 'Story 2' }));
  await expect(getSavedRows(page)).toHaveText([/Story 1/, /Story 3/]);
  await expect(page).toHaveURL(/\/saved$/);

  await page.getByRole('button', { name: 'Undo' }).click();
  await expect(getSavedRows(page)).toHaveText([/Story 1/, /Story 2.*Synced/, /Story 3/]);
});

test('two devices agree after offline saves and unsaves', async ({ server, openApp }) => {
  const [, ...savedStories] = await insertStories(server, 4);
  const member = await createMemberWithBookmarks(server, savedStories);
  const [phone, tablet] = [
    await openApp({ member, path: '/saved' }),
    await openApp({ member, path: '/saved' }),
  ];
  for (const device of [phone, tablet]) {
    await expect(getSavedRows(device)).toHaveText([/Story 2/, /Story 3/, /Story 4/]);
  }
  await phone.getByRole('button', { name: 'Back' }).click();
  await expect(getSaveButton(phone)).toBeVisible();
  await Promise.all([goOffline(phone), goOffline(tablet)]);

  await saveCards(phone, 1);
  await openSaved(phone);
  await removeSavedRow(phone, 'Story 2');
  await removeSavedRow(tablet, 'Story 3');
  await expect(getSavedRows(phone)).toHaveText([/Story 1.*Waiting to sync/, /Story 3/, /Story 4/]);

  server.clock.advance(MINUTE_MS);
  await goOnline(phone);
  await expect(getSavedRows(phone).first()).toHaveText(/Synced/);
  await goOnline(tablet);
  const expectedRows = [/Story 1.*Synced/, /Story 4.*Synced/];
  await expect(getSavedRows(tablet)).toHaveText(expectedRows);
  await phone.reload();
  await expect(getSavedRows(phone)).toHaveText(expectedRows);
});

test('the list opens offline, with pictures, after a relaunch', async ({ server, openApp }) => {
  // The feed's language filter keeps this story out of the feed's own offline copy.
  const story = await insertStory(server, { mediaIds: [await insertEditorialImage(server)] });
  const member = await createMemberWithBookmarks(server, [story]);
  const page = await openApp({ member, path: '/saved', preferences: { storyLanguage: 'ne' } });
  const picture = getSavedRows(page).locator('img[src^="blob:"]');
  await expect.poll(() => countCachedImages(page)).toBe(1);

  await goOffline(page);
  await page.reload();

  await expect(page.getByText(story.title)).toBeVisible();
  await expect(picture).not.toHaveJSProperty('naturalWidth', 0);
});

test('a withdrawn story reads "No longer available"', async ({ server, openApp }) => {
  await insertStories(server, 1);
  const page = await openApp();
  await saveCards(page, 1);
  await server.db.story.updateMany({ data: { status: 'withdrawn' } });
  await openSaved(page);
  await expect(getSavedRows(page)).toHaveText([/No longer available/]);
});

test("blocking an author hides the author's saved posts", async ({ server, openApp }) => {
  const [story] = await insertStories(server, 1);
  const post = await insertPublishedPost(server, await server.createUser());
  const member = await createMemberWithBookmarks(server, [{ id: post.storyId }, story]);
  const page = await openApp({ member, path: '/saved' });

  await getSavedRows(page).getByText(post.fields.title).click();
  await blockAuthorFromMenu(page);

  await expect(getSavedRows(page)).toHaveText([/Story 1/]);
});

test('a full list refuses another story and states the limit', async ({ server, openApp }) => {
  await insertStories(server, 1);
  const deletedStories = Array.from({ length: MAX_BOOKMARK_COUNT }, (_, index) => ({
    id: `deleted${index}`,
  }));
  const page = await openApp({
    member: await createMemberWithBookmarks(server, deletedStories),
    path: '/saved',
  });
  await expect(getSavedRows(page).first()).toBeVisible();
  await page.getByRole('button', { name: 'Back' }).click();

  await getSaveButton(page).click();

  await expect(page.getByText('Saved holds up to 500 stories.')).toBeVisible();
  await expect(getSaveButton(page)).toHaveAccessibleName('Save');
});

test('an unsent save survives a rejected token', async ({ server, openApp }) => {
  const page = await openAppWithUnsentSave(server, openApp);
  await signInThroughApp(page, server, ADDRESS);
  await openSaved(page);
  await expect(getSavedRows(page)).toHaveText([/Story 1.*Synced/]);
});

test('an unsent save does not pass to another member', async ({ server, openApp }) => {
  const page = await openAppWithUnsentSave(server, openApp);
  await signInThroughApp(page, server, 'hari@example.com');
  await openSaved(page);
  await expect(page.getByText('Nothing saved yet')).toBeVisible();
  expect(await server.db.bookmark.count()).toBe(0);
});

test('an unsent save waits while its member reads as a guest', async ({ server, openApp }) => {
  const page = await openAppWithUnsentSave(server, openApp);
  await page.getByRole('button', { name: 'Close' }).click();
  await expect(getSaveButton(page)).toHaveAccessibleName('Save');

  await openSignInFromProfile(page);
  await signInThroughApp(page, server, ADDRESS);

  await expect.poll(() => server.db.bookmark.count()).toBe(1);
});

test('sign-out warns of an unsent save, then removes the list from the device', async ({
  server,
  openApp,
}) => {
  const story = await insertStory(server);
  const page = await openApp({ member: await server.createUser() });
  await expect(getSaveButton(page)).toBeVisible();
  await goOffline(page);
  await saveCards(page, 1);

  await openTab(page, 'Profile');
  await page.getByRole('button', { name: 'Sign out' }).click();
  await page.getByRole('button', { name: 'Sign out anyway' }).click();

  await expect
    .poll(() => page.evaluate(() => localStorage.getItem('store:bookmarks')))
    .not.toContain(story.id);
});
