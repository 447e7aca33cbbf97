import { getCurrentTitle, getReaction } from '../support/browser/app.js';
import { expect, test } from '../support/browser/fixtures.js';
import { insertStory } from '../support/stories.js';

let page;

test.beforeEach(async ({ server, openApp }) => {
  await insertStory(server);
  page = await openApp({ member: await server.createUser() });
});

/** Returns the list that reaction requests are added to, each waiting to be continued. */
async function interceptReactionRequests() {
  const routes = [];
  await page.route('**/reaction', (route) => routes.push(route));
  return routes;
}

test('a reaction shows at once and rolls back when it is refused', async ({ server }) => {
  const routes = await interceptReactionRequests();
  await getReaction(page, 'Love').click();
  await expect(getReaction(page, 'Love')).toHaveText('1');

  await server.db.user.updateMany({ data: { status: 'suspended' } });
  await expect.poll(() => routes).toHaveLength(1);
  await routes[0].continue();
  await expect(page.getByText('Your account is suspended.')).toBeVisible();
  await expect(getReaction(page, 'Love')).toHaveText('0');
});

test('rapid taps end in the reaction chosen last', async ({ server }) => {
  const routes = await interceptReactionRequests();
  for (const name of ['Like', 'Love', 'Angry', 'Angry', 'Sad'])
    await getReaction(page, name).click();
  await routes[0].continue();
  await expect.poll(() => routes).toHaveLength(2);
  await routes[1].continue();

  await expect.poll(async () => (await server.db.reaction.findFirst()).type).toBe('sad');
  await expect(getReaction(page, 'Sad')).toBeChecked();
});

test('a reaction does not flicker when the server confirms it', async () => {
  const changes = await getReaction(page, 'Love').evaluateHandle((button) => {
    const records = [];
    const observer = new MutationObserver((newRecords) => records.push(...newRecords));
    observer.observe(button, { attributeFilter: ['aria-checked'] });
    return records;
  });
  await page.route('**/reaction', async (route) => {
    const json = await (await route.fetch()).json();
    json.reactionCounts.love = 7;
    await route.fulfill({ json });
  });

  await getReaction(page, 'Love').click();
  await expect(getReaction(page, 'Love')).toHaveText('7');
  expect(await changes.evaluate((records) => records.length)).toBe(1);
});

test('tapping the same reaction removes it', async () => {
  await getReaction(page, 'Like').click();
  await getReaction(page, 'Like').click();
  await expect(getReaction(page, 'Like')).toHaveText('0');
});

test('a reaction made in Story detail shows on the card', async () => {
  await getCurrentTitle(page).click();
  await getReaction(page, 'Love').click();
  await page.getByRole('button', { name: 'Back', exact: true }).click();
  await expect(getReaction(page, 'Love')).toBeChecked();
});
