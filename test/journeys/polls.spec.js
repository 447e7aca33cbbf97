import { addDays, getDayEnd } from '@sarsarti/rules/nepalTime.js';
import { goOffline, goOnline, openTab } from '../support/browser/app.js';
import { expect, test } from '../support/browser/fixtures.js';
import { getChoice, getResult } from '../support/browser/polls.js';
import { signOutThroughApp } from '../support/browser/signIn.js';
import { TEST_DATE } from '../support/clock.js';
import { insertPoll, sendVote } from '../support/polls.js';

test.describe('polls desk', () => {
  let desk;

  test.beforeEach(async ({ server, openNewsroom }) => {
    desk = await openNewsroom({
      path: '/polls',
      staff: await server.createUser({ role: 'editor' }),
    });
  });

  async function publishPoll(question, options) {
    await desk.getByLabel('Question').fill(question);
    await desk.getByLabel('Options').fill(options);
    await desk.getByRole('button', { name: 'Publish poll' }).click();
  }

  test('a published poll appears on the Discover tile with its time left', async ({ openApp }) => {
    await publishPoll('Tea or coffee?', 'Tea\n\nCoffee\n');
    await expect(desk.getByRole('article')).toContainText('Open now');

    const page = await openApp();
    await openTab(page, 'Discover');
    const tile = page.getByRole('button', { name: /^Polls/ });
    await expect(tile).toContainText('Tea or coffee?');
    await expect(tile).toContainText(/Closes in 1[34] h/);
  });

  test('the form moves to the next day after publishing', async () => {
    await publishPoll('Tea or coffee?', 'Tea\nCoffee');
    await expect(desk.getByLabel('Date')).toHaveValue(addDays(TEST_DATE, 1));
    await expect(desk.getByLabel('Question')).toBeEmpty();
  });

  test('an overlong option is named in the error', async () => {
    await publishPoll('Tea or coffee?', `Tea\n${'a'.repeat(81)}`);
    await expect(desk.getByText('Option 2: Use at most 80 characters.')).toBeVisible();
  });

  test('an editor corrects a question', async () => {
    await publishPoll('Tea or cofee?', 'Tea\nCoffee');
    await desk.getByRole('button', { name: 'Edit', exact: true }).click();
    await desk.getByRole('dialog').getByLabel('Question').fill('Tea or coffee?');
    await desk.keyboard.press('ControlOrMeta+Enter');
    await expect(desk.getByRole('article')).toContainText('Tea or coffee?');
  });
});

test.describe('voting', () => {
  let poll;

  test.beforeEach(async ({ server }) => {
    poll = await insertPoll(server);
  });

  test('the vote is shown after an offline relaunch', async ({ openApp }) => {
    const page = await openApp({ path: '/polls' });
    await getChoice(page, 'Bus').click();
    await expect(getResult(page, 'Bus, 100%, your vote')).toBeVisible();
    await goOffline(page);
    await page.reload();
    await expect(getResult(page, 'Bus, 100%, your vote')).toBeVisible();
  });

  test('voting is disabled while offline', async ({ openApp }) => {
    const page = await openApp({ path: '/polls' });
    await expect(getChoice(page, 'Bus')).toBeEnabled();
    await goOffline(page);
    await expect(getChoice(page, 'Bus')).toBeDisabled();
    await goOnline(page);
    await expect(getChoice(page, 'Bus')).toBeEnabled();
  });

  test('a vote after midnight is refused and the poll moves to Past polls', async ({
    server,
    openApp,
  }) => {
    await sendVote(server.createGuest(), poll, 1);
    const page = await openApp({ path: '/polls' });
    // Any earlier, another response could tell the app the new date, and it would hide the poll.
    await page.route('**/vote', (route) => {
      server.clock.set(getDayEnd(TEST_DATE));
      return route.fallback();
    });
    await getChoice(page, 'Bus').click();
    await expect(page.getByText('This poll closed at midnight, Nepal time.')).toBeVisible();
    await expect(page.getByRole('heading', { name: 'Past polls' })).toBeVisible();
    await expect(getResult(page, 'Motorbike, 100%')).toBeVisible();
  });

  test("signing out hides the member's choice and offers no second vote", async ({
    server,
    openApp,
  }) => {
    const page = await openApp({ path: '/polls', member: await server.createUser() });
    await getChoice(page, 'Bus').click();
    await expect(getResult(page, 'Bus, 100%, your vote')).toBeVisible();
    await page.getByRole('button', { name: 'Back' }).click();
    await signOutThroughApp(page);

    await openTab(page, 'Discover');
    await page.getByRole('button', { name: /^Polls/ }).click();
    await expect(page.getByText('Already voted on this phone')).toBeVisible();
    await expect(getResult(page, 'Bus, 100%')).toBeVisible();
  });

  test('signing out offline on a second device offers no second vote', async ({
    server,
    openApp,
  }) => {
    const member = await server.createUser();
    const page = await openApp({ member });
    await expect.poll(() => server.db.device.count()).toBe(1);
    await goOffline(page);
    await sendVote(member, poll, 0).expect(200);
    await signOutThroughApp(page);
    await goOnline(page);

    await openTab(page, 'Discover');
    await page.getByRole('button', { name: /^Polls/ }).click();
    await expect(page.getByText('Already voted on this phone')).toBeVisible();
  });
});
