import { DAY_MS, getDayEnd, MINUTE_MS } from '@sarsarti/rules/nepalTime.js';
import {
  getCurrentPage,
  getCurrentTitle,
  goOffline,
  goOnline,
  openTab,
} from '../support/browser/app.js';
import { expect, test } from '../support/browser/fixtures.js';
import {
  expectHeaderStreak,
  finishPack,
  getPackButton,
  getPackProgress,
  swipeToPackCard,
} from '../support/browser/pack.js';
import { openSignInFromProfile, signInThroughApp } from '../support/browser/signIn.js';
import { TEST_DATE } from '../support/clock.js';
import { insertStreak } from '../support/packs.js';
import { insertStories } from '../support/stories.js';

const findCompletions = ({ db }) => db.packCompletion.findMany({ select: { date: true } });

/** Finishes the pack offline after a relaunch, without having opened it online. */
async function finishPrefetchedPack(page) {
  await page.waitForFunction(() => localStorage.getItem('query-["pack"]'));
  await goOffline(page);
  await page.reload();
  await finishPack(page, 5);
  await expect(page.getByRole('heading', { name: '1-day streak' })).toBeVisible();
}

test('with too few stories the pack says that it is not ready', async ({ server, openApp }) => {
  await insertStories(server, 4);
  const page = await openApp({ path: '/pack' });
  await expect(page.getByText('Today’s pack is not ready yet')).toBeVisible();
});

test.describe('a pack of five', () => {
  test.beforeEach(({ server }) => insertStories(server, 5));

  test("shows the time left in Nepal's day, wherever the device is", async ({ openApp }) => {
    const page = await openApp({ path: '/pack', timezoneId: 'America/Los_Angeles' });
    await expect(getCurrentPage(page).getByText('Today’s pack · 13 h left')).toBeVisible();
  });

  test('resumes where the reader stopped', async ({ openApp }) => {
    const page = await openApp({ path: '/pack' });
    await swipeToPackCard(page, 3);
    await page.reload();
    await expect(getPackProgress(page)).toHaveText('3 of 5');
    await expect(getCurrentTitle(page)).toHaveText('Story 3');
  });

  test('is not complete before the last card', async ({ openApp }) => {
    const page = await openApp({ path: '/pack' });
    await swipeToPackCard(page, 4);
    await page.getByRole('button', { name: 'Close' }).click();
    await expectHeaderStreak(page, 0);
  });

  test('is complete on reaching the last card', async ({ openApp }) => {
    const page = await openApp({ path: '/pack' });
    await swipeToPackCard(page, 5);
    await page.getByRole('button', { name: 'Close' }).click();
    await expectHeaderStreak(page, 1);
  });

  test("finished as a guest extends the member's streak at sign-in", async ({
    server,
    openApp,
  }) => {
    const member = await server.createUser({ address: 'sita@example.com' });
    await insertStreak(server, { userId: member.user.id }, 2);
    const page = await openApp();
    await finishPack(page, 5);
    await page.getByRole('button', { name: 'Back to the feed' }).click();

    await openSignInFromProfile(page);
    await signInThroughApp(page, server, 'sita@example.com');

    await openTab(page, 'Home');
    await expectHeaderStreak(page, 3);
  });

  test("leads on to today's poll", async ({ openApp }) => {
    const page = await openApp();
    await finishPack(page, 5);
    await page.getByRole('button', { name: 'Vote in today’s poll' }).click();
    await expect(page.getByRole('heading', { name: 'Polls', exact: true })).toBeVisible();
  });

  test('finished offline counts for its own date on the next day', async ({ server, openApp }) => {
    const page = await openApp();
    await finishPrefetchedPack(page);
    server.clock.advance(DAY_MS);
    await goOnline(page);
    await expect.poll(() => findCompletions(server)).toEqual([{ date: new Date(TEST_DATE) }]);
  });

  test('finished offline does not count three days later', async ({ server, openApp }) => {
    const page = await openApp();
    await finishPrefetchedPack(page);
    server.clock.advance(3 * DAY_MS);
    await goOnline(page);
    await expect(page.getByRole('img', { name: 'Thursday: not read' })).toBeVisible();
    expect(await findCompletions(server)).toEqual([]);
  });

  test('opened before midnight can be finished after it', async ({ server, openApp }) => {
    server.clock.set(getDayEnd(TEST_DATE) - 5 * MINUTE_MS);
    const page = await openApp();
    await getPackButton(page).click();
    await swipeToPackCard(page, 2);

    await goOffline(page);
    server.clock.advance(6 * MINUTE_MS);
    await goOnline(page);
    await expect(getCurrentPage(page).getByText('Yesterday’s pack')).toBeVisible();
    await swipeToPackCard(page, 5);
    await page.getByRole('button', { name: 'Finish' }).click();

    await expect(page.getByText('You have read yesterday’s pack.')).toBeVisible();
    await expect.poll(() => findCompletions(server)).toEqual([{ date: new Date(TEST_DATE) }]);
  });
});
