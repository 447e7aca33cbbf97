import { seedHoroscopes } from '../../dev/demo/horoscopes.js';
import { seedPolls } from '../../dev/demo/polls.js';
import { seedRates } from '../../dev/demo/rates.js';
import { getCurrentPage, getCurrentTitle, goOffline, openTab } from '../support/browser/app.js';
import { expect, test } from '../support/browser/fixtures.js';
import { insertEditorialImage, insertStories } from '../support/stories.js';

// Each screen that saves a query which the launch does not, with a part of that query's key.
const QUERY_NAMES_BY_PATH = {
  '/rates/metal': 'history',
  '/polls': 'closed',
  '/notifications': 'notifications',
  '/terms': 'config',
};
const LAUNCH_QUERY_NAMES = ['story', 'pack', 'matches', 'forex', 'year', 'readings', 'overrides'];

const mapValues = (object, transform) =>
  Object.fromEntries(Object.entries(object).map(([key, value]) => [key, transform(value, key)]));

function replaceLeaves(value, replacement) {
  if (Array.isArray(value)) return value.map((item) => replaceLeaves(item, replacement));
  if (!value || typeof value !== 'object') return replacement;
  return mapValues(value, (field) => replaceLeaves(field, replacement));
}

/** Returns a function that transforms the data of a store or query, and keeps its envelope valid. */
const transformData = (transform) => (json, key) => {
  const { state, ...envelope } = JSON.parse(json);
  const isStore = key.startsWith('store:');
  const newState = isStore ? transform(state) : { ...state, data: transform(state.data) };
  return JSON.stringify({ ...envelope, state: newState });
};

const CORRUPTIONS = {
  'truncated JSON': (json) => json.slice(0, json.length / 2),
  'JSON without an envelope': () => '[7]',
  'null data': transformData(() => null),
  'data without its fields': transformData(() => ({})),
  'objects in place of values': transformData((data) => replaceLeaves(data, { value: 1 })),
  'huge numbers in place of values': transformData((data) => replaceLeaves(data, 1e300)),
};

const readCache = (page) =>
  page.evaluate(() =>
    Object.fromEntries(
      Object.entries(localStorage).filter(([key]) => /^(store:|query-)/.test(key)),
    ),
  );
const listQueryKeys = async (page) =>
  Object.keys(await readCache(page)).filter((key) => key.startsWith('query-'));

async function waitForSavedQueries(page, names) {
  for (const name of names) {
    await expect.poll(async () => (await listQueryKeys(page)).join()).toContain(`"${name}"`);
  }
}

async function expectWorkingApp(page) {
  await expect(getCurrentTitle(page)).toHaveText('Story 1');
  await openTab(page, 'Discover');
  await expect(page.getByRole('button', { name: /^Forex.*\d/ })).toBeVisible();
}

/** Leaves no room for any key or image. It must run before the app does. */
function fillDevice() {
  localStorage.setItem('deviceId', crypto.randomUUID());
  for (let length = 2 ** 23; length >= 1; length /= 2) {
    try {
      localStorage.setItem('filler', `${localStorage.getItem('filler')}${'x'.repeat(length)}`);
    } catch {
      // The next length is smaller.
    }
  }
  Cache.prototype.put = () => Promise.reject(new DOMException('Full', 'QuotaExceededError'));
}

test.beforeEach(async ({ server }) => {
  await insertStories(server, 6, { mediaIds: [await insertEditorialImage(server)] });
  await seedRates(server.services);
  await seedHoroscopes(server.services);
  await seedPolls(server.services);
});

for (const [name, corruptValue] of Object.entries(CORRUPTIONS)) {
  test(`the app recovers from a cache of ${name}`, async ({ openApp, appUrl }) => {
    const page = await openApp();
    await waitForSavedQueries(page, LAUNCH_QUERY_NAMES);
    const corruptCache = mapValues(await readCache(page), corruptValue);
    const script = await page.addInitScript(
      (cache) => Object.assign(localStorage, cache),
      corruptCache,
    );
    await page.reload();
    await script.dispose();
    await expectWorkingApp(page);

    await goOffline(page);
    await page.goto(appUrl);
    await expectWorkingApp(page);
  });
}

test('a launch deletes no intact query', async ({ openApp, appUrl }) => {
  const page = await openApp();
  await waitForSavedQueries(page, LAUNCH_QUERY_NAMES);
  for (const [path, queryName] of Object.entries(QUERY_NAMES_BY_PATH)) {
    await page.goto(`${appUrl}${path}`);
    await waitForSavedQueries(page, [queryName]);
  }
  const savedKeys = await listQueryKeys(page);

  await goOffline(page);
  await page.goto(appUrl);
  await expect(getCurrentTitle(page)).toHaveText('Story 1');
  expect(await listQueryKeys(page)).toEqual(expect.arrayContaining(savedKeys));
});

test.describe('on a full device', () => {
  async function openOnFullDevice(openApp) {
    const page = await openApp();
    await page.addInitScript(fillDevice);
    await page.reload();
    return page;
  }

  test('the app starts', async ({ openApp }) => {
    await expectWorkingApp(await openOnFullDevice(openApp));
  });

  test('a story can be saved', async ({ openApp }) => {
    const page = await openOnFullDevice(openApp);
    await page.getByRole('button', { name: 'Save', exact: true }).click();
    await expect(page.getByRole('button', { name: 'Saved', exact: true })).toBeVisible();
  });

  test("a new card shows the server's image", async ({ server, openApp }) => {
    const page = await openOnFullDevice(openApp);
    const mediaId = await insertEditorialImage(server);
    await insertStories(server, 1, { mediaIds: [mediaId] });
    await page.reload();
    await expect(getCurrentPage(page).locator(`img[src*="${mediaId}"]`)).toBeAttached();
  });
});
