import { goOffline, openTab } from '../support/browser/app.js';
import { expect, test } from '../support/browser/fixtures.js';
import { signOutThroughApp } from '../support/browser/signIn.js';
import { insertStories, insertStory } from '../support/stories.js';

const getRecentSearch = (page, name) => page.getByRole('button', { name, exact: true });
const getResult = (page, title) => page.getByRole('button', { name: title });

async function submitSearch(page, text) {
  await page.getByRole('searchbox').fill(text);
  await page.getByRole('searchbox').press('Enter');
}

test('Roman typing finds a Nepali story, which opens in Story detail', async ({
  server,
  openApp,
}) => {
  const story = await insertStory(server, { title: 'सरकारले नयाँ पुल बनाउने', language: 'ne' });
  const page = await openApp();
  await openTab(page, 'Discover');
  await page.getByRole('button', { name: 'Search in Nepali or English' }).click();
  await page.getByRole('searchbox').fill('sarkar');
  await getResult(page, story.title).click();
  await expect(page).toHaveURL(new RegExp(`/s/${story.id}$`));
});

test('a category without matches offers to search all categories', async ({ server, openApp }) => {
  const story = await insertStory(server);
  const page = await openApp({ path: '/search' });
  await page.getByRole('tab', { name: 'Sports' }).click();
  await submitSearch(page, 'bridge');
  await expect(page.getByText('No stories match')).toBeVisible();
  await page.getByRole('button', { name: 'Search all categories' }).click();
  await expect(getResult(page, story.title)).toBeVisible();
});

test('scrolling loads the next page of results', async ({ server, openApp }) => {
  await insertStories(server, 25);
  const page = await openApp({ path: '/search' });
  await submitSearch(page, 'story');
  await getResult(page, 'Story 3').hover();
  await expect(async () => {
    await page.mouse.wheel(0, 2000);
    expect(await getResult(page, 'Story 25').count()).toBe(1);
  }).toPass();
});

test('recent searches survive a relaunch, except a removed one', async ({ openApp }) => {
  const page = await openApp({ path: '/search' });
  await submitSearch(page, 'bridge');
  await submitSearch(page, 'चुनाव');
  await page.getByRole('button', { name: 'Clear search' }).click();
  await page.getByRole('button', { name: 'Remove bridge' }).click();
  await page.reload();
  await expect(getRecentSearch(page, 'चुनाव')).toBeVisible();
  await expect(getRecentSearch(page, 'bridge')).toHaveCount(0);
});

test('signing out clears recent searches', async ({ server, openApp }) => {
  const page = await openApp({ path: '/search', member: await server.createUser() });
  await submitSearch(page, 'bridge');
  await page.getByRole('button', { name: 'Back' }).click();
  await signOutThroughApp(page);
  await page.goto(new URL('/search', page.url()).href);
  await expect(page.getByText('Find any story')).toBeVisible();
});

test('searching offline offers Retry', async ({ openApp }) => {
  const page = await openApp({ path: '/search' });
  await expect(page.getByRole('searchbox')).toBeVisible();
  await goOffline(page);
  await submitSearch(page, 'bridge');
  await expect(page.getByRole('button', { name: 'Retry' })).toBeVisible();
});
