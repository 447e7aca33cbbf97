// An editor's whole morning. The page itself counts the actions, so the test cannot omit one.
import { addDays } from '@sarsarti/rules/nepalTime.js';
import { expect, test } from '../support/browser/fixtures.js';
import { TEST_DATE, TEST_START_TIME } from '../support/clock.js';
import { buildRss, buildRssItem } from '../support/feeds.js';
import { PASTED_HOROSCOPES } from '../support/horoscopes.js';
import { POLL_REQUEST } from '../support/polls.js';
import { insertPendingPost } from '../support/posts.js';
import { publishRates } from '../support/rates.js';

const MAX_ACTION_COUNT = 60;
// One key for each item: p publishes and x dismisses; a approves and r rejects.
const WIRE_KEYS = [...'pppxppppxppp'];
const MODERATION_KEYS = [...'aaraa'];
const PASTED_FOREX = 'Currency\tBuy\tSell\nUSD\t152.39\t152.99\nQAR\t41.80\t41.97';

const getWireTitle = (index) => `Wire story number ${index + 1}`;
const getPostTitle = (index) => `Community post number ${index + 1}`;
const getSection = (page, name) => page.getByRole('region', { name });

/** Leaves yesterday's prices, a full wire and five waiting posts. No source does any of the work. */
async function insertOvernightWork(server, editor) {
  server.clock.set(`${addDays(TEST_DATE, -1)}T04:00Z`);
  await publishRates(editor, [
    { code: 'USD', buy: '152.18', sell: '152.78' },
    { code: 'fine_gold', price: '305200' },
    { code: 'silver', price: '4600' },
    { code: 'petrol', price: '200' },
  ]);
  server.clock.set(TEST_START_TIME);

  const feed = buildRss(WIRE_KEYS.map((_, index) => buildRssItem(getWireTitle(index))));
  await editor.upload('/desk/imports/feed', feed, 'feed.xml').expect(200);
  for (const index of MODERATION_KEYS.keys()) {
    const fields = { title: getPostTitle(index) };
    await insertPendingPost(server, await server.createUser(), { fields });
  }
}

/** Counts every click and key, Tab included. Text arrives by insertText, which presses no key. */
function startCountingActions(page) {
  return page.evaluateHandle(() => {
    const counts = { clicks: 0, keys: 0 };
    const countKey = ({ key }) => {
      if (key !== 'Control') counts.keys += 1;
    };
    window.addEventListener('pointerdown', () => (counts.clicks += 1), { capture: true });
    window.addEventListener('keydown', countKey, { capture: true });
    return counts;
  });
}

const openToday = (page) => page.getByRole('link', { name: 'Today', exact: true }).click();

async function openNextTask(page, title) {
  await expect(page.getByRole('button', { name: `Next: ${title}` })).toBeVisible();
  await page.keyboard.press('n');
}

/** Fails unless the field already has the focus, because moving to it would be an action. */
async function typeIntoField(page, label, text) {
  await expect(page.getByLabel(label)).toBeFocused();
  await page.keyboard.insertText(text);
}

async function triageWire(page) {
  for (const [index, key] of WIRE_KEYS.entries()) {
    await expect(page.getByLabel('Headline')).toHaveValue(getWireTitle(index));
    await page.keyboard.press(key);
  }
  await expect(page.getByText('The wire is clear')).toBeVisible();
}

async function publishPack(page) {
  await page.getByRole('button', { name: 'Publish pack' }).click();
}

async function publishPoll(page) {
  await typeIntoField(page, 'Question', POLL_REQUEST.question);
  await page.keyboard.press('Tab');
  await typeIntoField(page, 'Options', POLL_REQUEST.options.join('\n'));
  await page.keyboard.press('Control+Enter');
}

async function publishHoroscopes(page) {
  await typeIntoField(page, 'Paste all 12', PASTED_HOROSCOPES);
  await expect(page.getByText('Found all 12 signs')).toBeVisible();
  await page.keyboard.press('Control+Enter');
}

async function importForex(page) {
  await page.getByRole('button', { name: 'Import' }).click();
  await page.getByLabel('Or paste cells').click();
  await typeIntoField(page, 'Or paste cells', PASTED_FOREX);
  await page.getByRole('button', { name: 'Import 2 rows' }).click();
}

async function typeMetalPrices(page) {
  await page.getByLabel('Fine gold price').click();
  await page.keyboard.press('Control+a');
  await typeIntoField(page, 'Fine gold price', '3,06,800');
  await page.keyboard.press('Tab');
  await page.keyboard.press('Tab');
  await typeIntoField(page, 'Silver price', '4,650');
  await page.keyboard.press('Enter');
}

async function confirmFuelPrices(page) {
  await page.getByRole('button', { name: 'No change' }).click();
}

async function moderatePosts(page) {
  for (const [index, key] of MODERATION_KEYS.entries()) {
    await expect(page.getByRole('heading', { name: getPostTitle(index) })).toBeVisible();
    await page.keyboard.press(key);
  }
}

const MORNING_TASKS = {
  Stories: triageWire,
  'Daily pack': publishPack,
  Poll: publishPoll,
  Horoscopes: publishHoroscopes,
  Forex: importForex,
  'Gold & Silver': typeMetalPrices,
  Fuel: confirmFuelPrices,
  'Community posts': moderatePosts,
};

test('one editor runs the morning in at most 60 clicks and keys', async ({
  server,
  openNewsroom,
}) => {
  test.slow();
  const editor = await server.createUser({ role: 'editor' });
  await insertOvernightWork(server, editor);
  const page = await openNewsroom({ staff: editor });
  await expect(page.getByText('8 things left today')).toBeVisible();
  const actionCounts = await startCountingActions(page);

  for (const [title, completeTask] of Object.entries(MORNING_TASKS)) {
    await test.step(title, async () => {
      await openNextTask(page, title);
      await completeTask(page);
      await openToday(page);
    });
  }

  await expect(page.getByText('All done for today')).toBeVisible();
  await expect(getSection(page, 'For today').getByRole('img', { name: 'Done' })).toHaveCount(8);
  await expect(getSection(page, 'For today')).toContainText('10 published');
  const { clicks, keys } = await actionCounts.jsonValue();
  console.log(`The morning took ${clicks + keys} actions: ${clicks} clicks and ${keys} keys.`);
  expect(clicks + keys).toBeLessThanOrEqual(MAX_ACTION_COUNT);
});
