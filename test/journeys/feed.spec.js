import { updateStoryRecord } from '../../backend/src/lib/stories/storyRecords.js';
import {
  advanceCards,
  getCurrentPage,
  getCurrentTitle,
  openTab,
  swipeToNextCard,
  swipeToPreviousCard,
} from '../support/browser/app.js';
import { expect, test } from '../support/browser/fixtures.js';
import { insertEditorialImage, insertStories, insertStory } from '../support/stories.js';

const LONG_STORIES = {
  English: {
    title:
      'Provincial governments agree to coordinate reconstruction of earthquake-damaged community schools',
    summary:
      'Provincial officials said reconstruction would begin before the monsoon arrives. '.repeat(6),
  },
  Nepali: {
    title: 'भूकम्पले क्षतिग्रस्त सामुदायिक विद्यालयहरूको पुनर्निर्माणमा समन्वय गर्न प्रदेश सरकारहरू सहमत',
    summary: 'प्रदेशका अधिकारीहरूले वर्षायाम सुरु हुनुअघि नै पुनर्निर्माण थालिने जानकारी दिए। '.repeat(6),
  },
};

test('a reader swipes through every story once while more are published', async ({
  server,
  openApp,
}) => {
  await insertStories(server, 25);
  const page = await openApp();
  for (let number = 1; number <= 25; number += 1) {
    await expect(getCurrentTitle(page)).toHaveText(`Story ${number}`);
    expect(await page.getByTestId('story-card').count()).toBeLessThanOrEqual(5);
    await insertStory(server);
    await swipeToNextCard(page);
  }
  await expect(getCurrentPage(page)).toContainText('You are all caught up');
});

test('the next page loads three cards before the end', async ({ server, openApp }) => {
  await insertStories(server, 25);
  const page = await openApp();
  const pageRequests = [];
  page.on('request', (request) => request.url().includes('cursor=') && pageRequests.push(request));
  await expect(getCurrentTitle(page)).toHaveText('Story 1');

  await advanceCards(page, 15);
  await expect(getCurrentTitle(page)).toHaveText('Story 16');
  expect(pageRequests).toHaveLength(0);
  await advanceCards(page, 1);
  await expect.poll(() => pageRequests).toHaveLength(1);
});

test('pulling down on the first card refreshes the feed', async ({ server, openApp }) => {
  await insertStories(server, 2);
  const page = await openApp();
  await expect(getCurrentTitle(page)).toHaveText('Story 1');
  await insertStory(server, { title: 'Just published' });
  await swipeToPreviousCard(page);
  await expect(getCurrentTitle(page)).toHaveText('Just published');
});

test('the "New stories" pill leads to a story published while reading', async ({
  server,
  openApp,
}) => {
  await insertStories(server, 3);
  const page = await openApp();
  await swipeToNextCard(page);
  await openTab(page, 'Profile');
  await insertStory(server, { title: 'Just published' });
  await openTab(page, 'Home');
  await expect(getCurrentTitle(page)).toHaveText('Story 2');
  await page.getByRole('button', { name: 'New stories' }).click();
  await expect(getCurrentTitle(page)).toHaveText('Just published');
});

test('the category strip filters the feed', async ({ server, openApp }) => {
  await insertStory(server, { title: 'Cup final tonight', category: 'sports' });
  await insertStory(server);
  const page = await openApp();
  await openTab(page, 'Sports');
  await expect(getCurrentTitle(page)).toHaveText('Cup final tonight');
  await openTab(page, 'World');
  await expect(page.getByText('No stories here yet')).toBeVisible();
});

for (const [script, columns] of Object.entries(LONG_STORIES)) {
  test(`a long headline and 60 ${script} words fit a 360×640 screen`, async ({
    server,
    openApp,
  }) => {
    await insertStory(server, columns);
    const page = await openApp();
    await expect(page.getByText(/^Sarsarti desk/)).toBeInViewport({ ratio: 1 });
    await expect(page.getByText('Read more')).toHaveCount(0);
  });
}

test('the app starts in Nepali on a Nepali phone', async ({ openApp }) => {
  const page = await openApp({ locale: 'ne-NP', timezoneId: 'America/Los_Angeles' });
  await expect(page.getByText('बिहीबार, २३ पुस २०८३')).toBeVisible();
});

test('Story detail pages through the gallery', async ({ server, openApp }) => {
  await insertStory(server, {
    mediaIds: [await insertEditorialImage(server), await insertEditorialImage(server)],
  });
  const page = await openApp();
  await getCurrentTitle(page).click();
  await page.getByRole('button', { name: 'Next photo' }).click();
  await expect(page.getByText('Photo 2 of 2')).toBeVisible();
});

test('Story detail opens the source in the in-app browser', async ({ server, openApp }) => {
  const sourceUrl = `${server.url}/health`;
  const { id } = await insertStory(server, { sourceUrl });
  const page = await openApp({ path: `/s/${id}` });
  await page.getByRole('button', { name: 'Read at Sarsarti desk' }).click();
  await expect(page.getByTitle('Source page')).toHaveAttribute('src', sourceUrl);
});

test('a link opens its story from a cold start, and Back leads to the feed', async ({
  server,
  openApp,
}) => {
  const [, story] = await insertStories(server, 2);
  const page = await openApp({ path: `/s/${story.id}` });
  await expect(page.getByRole('heading', { name: 'Story 2' })).toBeVisible();
  await page.getByRole('button', { name: 'Back', exact: true }).click();
  await expect(getCurrentTitle(page)).toHaveText('Story 1');
});

test('a withdrawn story leaves the feed, and the reader lands on the next one', async ({
  server,
  openApp,
}) => {
  const [, story] = await insertStories(server, 4);
  const page = await openApp();
  await swipeToNextCard(page);
  await updateStoryRecord(server.services, story.id, { status: 'withdrawn' });
  await getCurrentTitle(page).click();
  await page.getByRole('button', { name: 'Back to the feed' }).click();
  await expect(getCurrentTitle(page)).toHaveText('Story 3');
});

for (const [standIns, expectedText] of [
  [['adSlot'], 'Sponsored'],
  [[], 'Story 9'],
]) {
  test(`the ninth card is "${expectedText}" with stand-ins [${standIns}]`, async ({
    server,
    openApp,
  }) => {
    await insertStories(server, 10);
    const page = await openApp({ standIns });
    await expect(getCurrentTitle(page)).toHaveText('Story 1');
    await advanceCards(page, 8);
    await expect(getCurrentPage(page)).toContainText(expectedText);
  });
}
