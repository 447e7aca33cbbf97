// What every desk shares: the menu, the keys, crash recovery and unsaved edits.
import { expect, SMALL_PHONE, test } from '../support/browser/fixtures.js';
import { POLL_REQUEST } from '../support/polls.js';
import { publishRates } from '../support/rates.js';
import { insertStories } from '../support/stories.js';

const getTitle = (page) => page.getByRole('heading', { level: 1 });
const getMenuLinks = (page) => page.getByRole('navigation').getByRole('link');
const clickButton = (page, name) => page.getByRole('button', { name }).first().click();

let staff;
test.beforeEach(async ({ server }) => {
  staff = await server.createUser({ role: 'editor' });
});

test("a moderator's menu has only their desks", async ({ server, openNewsroom }) => {
  const page = await openNewsroom({ staff: await server.createUser({ role: 'moderator' }) });
  await expect(getMenuLinks(page)).toHaveText([/^Today/, 'Moderation', 'Members']);
});

test('the menu of a phone closes after a choice', async ({ openNewsroom }) => {
  const page = await openNewsroom({ staff, viewport: SMALL_PHONE });
  await clickButton(page, 'Menu');
  await getMenuLinks(page).getByText('Wire').click();
  await expect(getTitle(page)).toHaveText('Wire');
  await expect(getMenuLinks(page)).toHaveCount(0);
});

test('T returns to Today', async ({ openNewsroom }) => {
  const page = await openNewsroom({ staff, path: '/wire' });
  await page.getByText('The wire is clear').waitFor();
  await page.keyboard.press('t');
  await expect(getTitle(page)).toHaveText('Today');
});

test('Tab continues in the desk that the menu opened', async ({ openNewsroom }) => {
  const page = await openNewsroom({ staff });
  await getMenuLinks(page).filter({ hasText: 'Stories' }).press('Enter');
  await page.getByText('No stories yet').waitFor();
  await page.keyboard.press('Tab');
  await expect(page.getByRole('link', { name: 'New story' })).toBeFocused();
});

test('a screen that crashes offers a way back', async ({ openNewsroom }) => {
  const page = await openNewsroom({ staff });
  const json = { items: [{ id: 'malformed' }], nextCursor: null };
  await page.route('**/desk/stories*', (route) => route.fulfill({ json }));
  await getMenuLinks(page).getByText('Stories').click();
  await page.getByRole('link', { name: 'Back to Today' }).click();
  await expect(getTitle(page)).toHaveText('Today');
});

test('an unpublished poll survives a reload', async ({ openNewsroom }) => {
  const page = await openNewsroom({ staff, path: '/polls' });
  await page.getByLabel('Question').fill(POLL_REQUEST.question);
  await page.reload();
  await expect(page.getByLabel('Question')).toHaveValue(POLL_REQUEST.question);
});

test('an unpublished pack survives a reload', async ({ server, openNewsroom }) => {
  await insertStories(server, 6);
  const page = await openNewsroom({ staff, path: '/pack' });
  await clickButton(page, 'Remove');
  await page.reload();
  await expect(page.getByRole('heading', { name: 'Stories (5)' })).toBeVisible();
});

test.describe('an unpublished price', () => {
  let page;
  test.beforeEach(async ({ openNewsroom }) => {
    await publishRates(staff, [{ code: 'petrol', price: '200' }]);
    page = await openNewsroom({ staff, path: '/rates?kind=fuel' });
    await page.getByLabel('Petrol price').fill('204');
  });

  test('survives a reload, beside a price published meanwhile', async () => {
    await publishRates(staff, [{ code: 'diesel', price: '180' }]);
    await page.reload();
    await expect(page.getByLabel('Petrol price')).toHaveValue('204');
    await expect(page.getByLabel('Diesel price')).toHaveValue('180');
  });

  test('stays discarded after a visit to another tab', async () => {
    await page.reload();
    await clickButton(page, 'Discard');
    await page.getByRole('tab', { name: 'Forex' }).click();
    await page.getByLabel('US dollar buy').waitFor();
    await page.getByRole('tab', { name: 'Fuel' }).click();
    await expect(page.getByRole('button', { name: 'No change' })).toBeEnabled();
    await expect(page.getByLabel('Petrol price')).toHaveValue('200');
  });
});
