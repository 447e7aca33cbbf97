import { getReaction, goOffline, goOnline, openTab } from '../support/browser/app.js';
import { getButton } from '../support/browser/controls.js';
import { expect, test as baseTest } from '../support/browser/fixtures.js';
import {
  openSignInFromProfile,
  signInThroughApp,
  signOutThroughApp,
} from '../support/browser/signIn.js';
import { insertStory } from '../support/stories.js';

const FIRST_ADDRESS = 'maya@example.com';
const SECOND_ADDRESS = 'hari@example.com';

const test = baseTest.extend({
  /** The app on a feed of one story, signed in as FIRST_ADDRESS. */
  async page({ server, openApp }, provide) {
    await insertStory(server);
    await provide(await openApp({ member: await server.createUser({ address: FIRST_ADDRESS }) }));
  },
});

const readDeviceStorage = (page) => page.evaluate(() => Object.entries(localStorage).join());

async function saveStoryOffline(page) {
  await expect(getButton(page, 'Save')).toBeVisible();
  await goOffline(page);
  await getButton(page, 'Save').click();
}

async function reconnectWithRevokedSession(page, server) {
  await server.db.session.deleteMany();
  await goOnline(page);
  await expect(page.getByText('Your session has ended.')).toBeVisible();
}

async function pressSignOut(page) {
  await openTab(page, 'Profile');
  await getButton(page, 'Sign out').click();
}

async function expectEmptySavedList(page) {
  await openTab(page, 'Profile');
  await getButton(page, 'Saved').click();
  await expect(page.getByText('Nothing saved yet')).toBeVisible();
}

test('a second member on the device sees nothing of the first', async ({ page, server }) => {
  await getReaction(page, 'Love').click();
  await getButton(page, 'Save').click();
  await expect.poll(() => server.db.reaction.count()).toBe(1);
  await pressSignOut(page);

  await openSignInFromProfile(page);
  await signInThroughApp(page, server, SECOND_ADDRESS);

  await openTab(page, 'Home');
  await expect(getReaction(page, 'Love')).not.toBeChecked();
  await expectEmptySavedList(page);
});

test('sign-out leaves no trace of the member in device storage', async ({ page, server }) => {
  const { id } = await server.db.user.findFirst();
  await getReaction(page, 'Love').click();
  await getButton(page, 'Save').click();

  await pressSignOut(page);

  await expect
    .poll(() => readDeviceStorage(page))
    .not.toMatch(new RegExp(`${id}|${FIRST_ADDRESS}|sessionToken|"myReaction":"love"`));
});

test('sign-out ends the session on the server', async ({ page, server }) => {
  await pressSignOut(page);
  await expect.poll(() => server.db.session.count()).toBe(0);
});

test('an offline sign-out ends the session at the next connection', async ({ server, openApp }) => {
  const page = await openApp();
  await openSignInFromProfile(page);
  await signInThroughApp(page, server, FIRST_ADDRESS);
  await expect.poll(() => server.db.device.count({ where: { userId: { not: null } } })).toBe(1);
  await goOffline(page);
  await signOutThroughApp(page);
  await page.reload();

  await goOnline(page);

  await expect.poll(() => server.db.session.count()).toBe(0);
});

test('sign-out warns before it discards changes that cannot be sent', async ({ page }) => {
  await saveStoryOffline(page);
  await pressSignOut(page);
  await getButton(page, 'Sign out anyway').click();
  await expectEmptySavedList(page);
});

test('a launch without a connection keeps the member signed in', async ({ page }) => {
  await goOffline(page);
  await page.reload();
  await openTab(page, 'Profile');
  await expect(page.getByText(FIRST_ADDRESS)).toBeVisible();
});

test.describe('a refused token with an unsent save', () => {
  test.beforeEach(async ({ page, server }) => {
    await saveStoryOffline(page);
    await reconnectWithRevokedSession(page, server);
  });

  test('the same member keeps unsent changes, even across a relaunch', async ({ page, server }) => {
    await page.reload();
    await signInThroughApp(page, server, FIRST_ADDRESS);
    await expect.poll(() => server.db.bookmark.count()).toBe(1);
  });

  test('another member does not get the unsent changes', async ({ page, server }) => {
    await signInThroughApp(page, server, SECOND_ADDRESS);
    await expectEmptySavedList(page);
  });

  test('a guest does not see the unsent changes', async ({ page }) => {
    await getButton(page, 'Close').click();
    await expectEmptySavedList(page);
  });
});

test.describe('a refused token with an open draft', () => {
  const DRAFT_TITLE = 'Ward library reopens';
  const getTitleField = (page) => page.getByRole('textbox', { name: 'Title' });

  async function openBriefNewsForm(page) {
    await openTab(page, 'Create');
    await page.getByRole('button', { name: /Brief news/ }).click();
  }

  test.beforeEach(async ({ page, server }) => {
    await openBriefNewsForm(page);
    await getTitleField(page).fill(DRAFT_TITLE);
    await goOffline(page);
    await reconnectWithRevokedSession(page, server);
  });

  test('the same member returns to the draft', async ({ page, server }) => {
    await signInThroughApp(page, server, FIRST_ADDRESS);
    await expect(getTitleField(page)).toHaveValue(DRAFT_TITLE);
  });

  test('another member starts with an empty form', async ({ page, server }) => {
    await signInThroughApp(page, server, SECOND_ADDRESS);
    await openBriefNewsForm(page);
    await expect(getTitleField(page)).toHaveValue('');
  });
});
